import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardPrompt } from './DiscardPrompt';
import { Sheet } from './Sheet';

/** While `isDirty`, asks before the screen closes: by its back button, Android's, or the iOS back gesture. */
export function DiscardGuard({ isDirty }) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const closeSheet = () => setBlockedAction(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  function leaveScreen() {
    closeSheet();
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) return null;
  return (
    <Sheet title={t('discard.title')} onClose={closeSheet}>
      <DiscardPrompt onDiscard={leaveScreen} onKeepEditing={closeSheet} />
    </Sheet>
  );
}
