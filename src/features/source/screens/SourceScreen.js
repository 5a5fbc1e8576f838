import { useLocalSearchParams } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  NavigationBar,
  Screen,
  ScrollScreen,
} from '../../../components/ui';
import { useRefresh } from '../../../lib/use-refresh';
import { ItemSheet } from '../../items/components/ItemSheet';
import { isEditable } from '../../items/item-types';
import { useItemActions } from '../../items/use-item-actions';
import { SourceItemCard } from '../components/SourceItemCard';
import { SourceMessageList } from '../components/SourceMessageList';
import { useSourceItem } from '../use-source-item';

export function SourceScreen() {
  const { t } = useTranslation('source');
  const { chatId, itemId } = useLocalSearchParams();
  const { item, chat, ...placeholderProps } = useSourceItem(chatId, itemId);
  const { actions, sheet } = useItemActions();
  const refresh = useRefresh();

  if (!item) {
    return (
      <ScrollScreen header={<NavigationBar />} refresh={refresh}>
        <SourcePlaceholder {...placeholderProps} />
      </ScrollScreen>
    );
  }

  const navigationBar = (
    <NavigationBar>
      {isEditable(item) && (
        <IconButton icon={Pencil} label={t('common:edit')} onPress={() => actions.openEditor(item, chat)} />
      )}
    </NavigationBar>
  );
  const itemCard = <SourceItemCard item={item} chat={chat} actions={actions} />;
  return (
    <Screen header={navigationBar}>
      <SourceMessageList item={item} chat={chat} header={itemCard} />
      <ItemSheet sheet={sheet} actions={actions} />
    </Screen>
  );
}

function SourcePlaceholder({ isMissing, error, refetch }) {
  const { t } = useTranslation('source');
  if (isMissing) return <EmptyState icon={Hourglass} title={t('missing.title')} message={t('missing.message')} />;
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}
