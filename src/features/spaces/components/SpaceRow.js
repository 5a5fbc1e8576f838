import { router } from 'expo-router';

import { ListRow, Tile } from '../../../components/ui';
import { useSpaceSummary } from '../use-space-summary';

export function SpaceRow({ space, onLongPress }) {
  const summary = useSpaceSummary(space);
  return (
    <ListRow
      title={space.name}
      subtitle={summary}
      leading={<Tile emoji={space.emoji} />}
      hasChevron
      onPress={() => router.navigate(`/spaces/${space.id}`)}
      onLongPress={onLongPress}
    />
  );
}
