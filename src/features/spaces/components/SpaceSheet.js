import { MAX_SPACE_NAME_LENGTH } from '@tachles/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormTextField, Sheet, TextButton } from '../../../components/ui';
import { useSpaceForm } from '../use-space-form';
import { DeleteSpaceSheet } from './DeleteSpaceSheet';
import { EmojiPicker } from './EmojiPicker';

/** Edits or deletes `space`, or creates a Space when it is undefined. */
export function SpaceSheet({ space, onClose, onSaved, onDeleted }) {
  const { t } = useTranslation('spaces');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, nameRules, submitForm, isDirty, isPending, requestError } = useSpaceForm(space, (savedSpace) => {
    onClose();
    onSaved?.(savedSpace);
  });

  function handleDeleted() {
    onClose();
    onDeleted?.();
  }

  if (isConfirmingDeletion) {
    return <DeleteSpaceSheet space={space} onClose={() => setIsConfirmingDeletion(false)} onDeleted={handleDeleted} />;
  }

  return (
    <Sheet title={space ? t('edit') : t('common:newSpace')} isDirty={isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        rules={nameRules}
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        maxLength={MAX_SPACE_NAME_LENGTH}
        enterKeyHint="done"
      />
      <EmojiPicker control={control} name="emoji" />
      <ErrorNotice error={requestError} />
      <Button label={t('common:save')} isLoading={isPending} onPress={submitForm} />
      {space && (
        <TextButton
          label={t('deletion.action')}
          color="danger"
          className="-mt-2 self-center"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
    </Sheet>
  );
}
