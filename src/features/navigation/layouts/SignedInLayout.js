import { Stack } from 'expo-router';

import { useOfflineAnnouncement } from '../../../components/ui';
import { usePendingShareRedirect } from '../../import/use-pending-share';
import { useSyncResults } from '../../items/use-sync-results';
import { useProfileRefresh } from '../../settings/api';
import { usePreferenceSync } from '../../settings/use-preference-sync';
import { useStackOptions } from '../use-stack-options';

export function SignedInLayout() {
  const screenOptions = useStackOptions();
  usePendingShareRedirect();
  useProfileRefresh();
  usePreferenceSync();
  useSyncResults();
  useOfflineAnnouncement();

  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Screen name="(tabs)" />
      {/* Import already shows the same progress view while it uploads. */}
      <Stack.Screen name="chats/[chatId]/processing" options={{ animation: 'fade' }} />
    </Stack>
  );
}
