import { MAX_DISPLAY_NAME_LENGTH } from '@tachles/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormTextField, Sheet } from '../../../components/ui';
import { useUpdateProfile } from '../api';

export function DisplayNameSheet({ displayName, onClose }) {
  const { t } = useTranslation('settings');
  const updateProfile = useUpdateProfile();
  const { control, formState, handleSubmit } = useForm({ defaultValues: { displayName } });

  const submitName = handleSubmit((values) => {
    updateProfile.mutate({ displayName: values.displayName.trim() }, { onSuccess: onClose });
  });

  return (
    <Sheet title={t('name.title')} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('name.label')}
        hint={t('name.hint')}
        autoComplete="given-name"
        autoCapitalize="words"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      <ErrorNotice error={updateProfile.error} />
      <Button label={t('common:save')} isLoading={updateProfile.isPending} onPress={submitName} />
    </Sheet>
  );
}
