import { router, useLocalSearchParams } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  FloatingButton,
  navigateBack,
  NavigationBar,
  QueryState,
  Screen,
  ScrollScreen,
} from '../../../components/ui';
import { ChatList } from '../../chats/components/ChatList';
import { SpaceItemList } from '../../items/components/SpaceItemList';
import { PinnedStrip } from '../../pins/components/PinnedStrip';
import { useSpaces } from '../api';
import { CHATS_TAB, SpaceHeader } from '../components/SpaceHeader';
import { SpaceSheet } from '../components/SpaceSheet';

export function SpaceScreen() {
  const { spaceId } = useLocalSearchParams();
  const spacesQuery = useSpaces();
  const space = spacesQuery.data?.find(({ id }) => id === spaceId);
  // A snapshot, so that the sheet stays mounted when deletion removes the Space from the list.
  const [editedSpace, setEditedSpace] = useState(null);

  return (
    <>
      {space ? (
        <SpaceContent space={space} onEdit={() => setEditedSpace(space)} />
      ) : (
        <MissingSpace query={spacesQuery} />
      )}
      {editedSpace && <SpaceSheet space={editedSpace} onClose={() => setEditedSpace(null)} onDeleted={navigateBack} />}
    </>
  );
}

function SpaceContent({ space, onEdit }) {
  const { t } = useTranslation('spaces');
  const [tab, setTab] = useState(CHATS_TAB);
  const openImport = () => router.navigate(`/import?spaceId=${space.id}`);
  const pinnedStrip = <PinnedStrip isInSpace />;

  return (
    <Screen
      header={<SpaceHeader space={space} tab={tab} onTabChange={setTab} onEdit={onEdit} />}
      // In the other tabs it would cover the pins.
      floatingButton={tab === CHATS_TAB && <FloatingButton icon={Plus} label={t('importHere')} onPress={openImport} />}
    >
      {tab === CHATS_TAB ? (
        <ChatList spaceId={space.id} footer={pinnedStrip} onImport={openImport} />
      ) : (
        <SpaceItemList key={tab} spaceId={space.id} type={tab} footer={pinnedStrip} />
      )}
    </Screen>
  );
}

function MissingSpace({ query }) {
  const { t } = useTranslation('spaces');
  const action = { label: t('common:notFound.action'), onPress: () => router.dismissTo('/') };
  return (
    <ScrollScreen header={<NavigationBar />}>
      <QueryState query={query}>{() => <EmptyState icon={Compass} title={t('missing')} action={action} />}</QueryState>
    </ScrollScreen>
  );
}
