import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  FloatingButton,
  QueryState,
  RowGroup,
  ScrollScreen,
  SectionLabel,
  Wordmark,
} from '../../../components/ui';
import { useRefresh } from '../../../lib/use-refresh';
import { PinnedStrip } from '../../pins/components/PinnedStrip';
import { useSpaces } from '../../spaces/api';
import { SpaceRow } from '../../spaces/components/SpaceRow';
import { SpaceSheet } from '../../spaces/components/SpaceSheet';
import { Greeting } from '../components/Greeting';

const openImport = () => router.navigate('/import');

export function HomeScreen() {
  const { t } = useTranslation('home');
  const refresh = useRefresh();
  const spacesQuery = useSpaces();
  // Null while closed; without a `space`, the sheet creates one.
  const [sheetProps, setSheetProps] = useState(null);
  const spaces = spacesQuery.data ?? [];
  const newSpaceAction = { label: t('common:newSpace'), onPress: () => setSheetProps({}) };

  return (
    <ScrollScreen
      refresh={refresh}
      floatingButton={
        spaces.length > 0 && <FloatingButton icon={Plus} label={t('common:importChat')} onPress={openImport} />
      }
    >
      <Wordmark className="mt-2" />
      <Greeting hasChats={spaces.some((space) => space.chatCount > 0)} />
      <QueryState query={spacesQuery}>
        {() => (
          <SpaceList spaces={spaces} newSpaceAction={newSpaceAction} onEdit={(space) => setSheetProps({ space })} />
        )}
      </QueryState>
      {sheetProps && <SpaceSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </ScrollScreen>
  );
}

function SpaceList({ spaces, newSpaceAction, onEdit }) {
  const { t } = useTranslation('home');

  if (spaces.length === 0) {
    return (
      <EmptyState
        icon={MessagesSquare}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('common:importChat'), onPress: openImport }}
        secondaryAction={newSpaceAction}
        className="grow justify-center"
      />
    );
  }

  return (
    <>
      <PinnedStrip />
      <SectionLabel label={t('spaces')} count={spaces.length} action={newSpaceAction} />
      <RowGroup>
        {spaces.map((space) => (
          <SpaceRow key={space.id} space={space} onLongPress={() => onEdit(space)} />
        ))}
      </RowGroup>
    </>
  );
}
