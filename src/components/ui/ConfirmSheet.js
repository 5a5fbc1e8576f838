import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks before an action. It stays open on confirmation, so that it can show the action's progress and `error`. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose, isDanger = true, isPending, error }) {
  const { t } = useTranslation('common');
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textMuted" className="px-1">
        {message}
      </Text>
      <ErrorNotice error={error} />
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={isDanger ? 'danger' : 'primary'}
          isLoading={isPending}
          onPress={() => onConfirm()}
        />
        <Button label={t('cancel')} variant="secondary" disabled={isPending} onPress={onClose} />
      </View>
    </Sheet>
  );
}
