import { isValidEmail, MAX_EMAIL_LENGTH } from '@tachles/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormTextField, Text } from '../../../components/ui';
import { useLocale } from '../../../i18n/locale-context';
import { useRequestCode } from '../api';

export function EmailForm({ defaultEmail, onCodeSent }) {
  const { t } = useTranslation('auth');
  const { language } = useLocale();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({ defaultValues: { email: defaultEmail } });

  const submitEmail = handleSubmit((values) => {
    const email = values.email.trim();
    if (!requestCode.isPending) requestCode.mutate({ email, locale: language }, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        rules={{ validate: (email) => isValidEmail(email.trim()) || t('email.invalid') }}
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        direction="ltr"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_EMAIL_LENGTH}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <ErrorNotice error={requestCode.error} action={{ label: t('common:retry'), onPress: submitEmail }} />
      <Button label={t('continue')} isLoading={requestCode.isPending} onPress={submitEmail} />
      <Text variant="caption" color="textMuted" align="center">
        {t('email.hint')}
      </Text>
    </>
  );
}
