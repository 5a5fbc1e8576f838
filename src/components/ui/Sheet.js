import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { DiscardPrompt } from './DiscardPrompt';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './sheet-context';
import { SheetModal } from './SheetModal';
import { UserText } from './UserText';

/** A bottom sheet that is open while mounted. With `isDirty`, it asks before it calls `onClose`. */
export function Sheet({ title, isDirty = false, onClose, children }) {
  const { t } = useTranslation('common');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    Keyboard.dismiss();
    if (isDirty) setIsConfirmingDiscard(!isConfirmingDiscard);
    else onClose();
  }

  return (
    <SheetModal isSwipeEnabled={!isDirty} onRequestClose={requestClose} onSwipeClose={onClose}>
      <View role="dialog" aria-label={title} onAccessibilityEscape={requestClose} className="gap-3 px-screen">
        <View className="flex-row items-center gap-3 ps-1">
          <UserText
            role="heading"
            text={isConfirmingDiscard ? t('discard.title') : title}
            variant="heading"
            className="flex-1"
          />
          <IconButton icon={X} label={t('close')} variant="muted" onPress={requestClose} />
        </View>
        {isConfirmingDiscard && (
          <DiscardPrompt onDiscard={onClose} onKeepEditing={() => setIsConfirmingDiscard(false)} />
        )}
        {/* Hidden rather than unmounted, so that the form keeps its state. */}
        <View className="gap-4" style={{ display: isConfirmingDiscard ? 'none' : 'flex' }}>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </View>
    </SheetModal>
  );
}
