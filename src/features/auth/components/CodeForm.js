import { SIGN_IN_CODE_LENGTH } from '@tachles/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormTextField } from '../../../components/ui';
import { useErrorMessage } from '../../../i18n/use-error-message';
import tokens from '../../../theme/tokens.json';
import { useVerifyCode } from '../api';

const NON_DIGITS = /\D/g;
const CODE_PLACEHOLDER = '·'.repeat(SIGN_IN_CODE_LENGTH);
const CODE_STYLE = { fontSize: tokens.typeScale.title.fontSize, letterSpacing: 6, textAlign: 'center' };
/** Eight spaced digits fit a 320-point screen only up to this scale. */
const MAX_CODE_FONT_SCALE = 1.3;
/** Errors that repeating the same request cannot fix. */
const FIELD_ERROR_CODES = ['invalid_code', 'too_many_attempts'];

export function CodeForm({ email, hint }) {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const verifyCode = useVerifyCode();
  const { control, getValues, handleSubmit, setError, setValue, clearErrors } = useForm({
    defaultValues: { code: '' },
  });
  const requestError = FIELD_ERROR_CODES.includes(verifyCode.error?.code) ? null : verifyCode.error;

  function handleError(error) {
    if (FIELD_ERROR_CODES.includes(error.code)) setError('code', { message: getErrorMessage(error) });
  }

  const submitCode = handleSubmit(({ code }) => {
    if (!verifyCode.isPending) verifyCode.mutate({ email, code }, { onError: handleError });
  });

  // The input has no maxLength, which would cut a pasted code that contains spaces.
  function handleCodeChange(text) {
    const code = text.replace(NON_DIGITS, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (code === getValues('code')) return;
    setValue('code', code);
    clearErrors();
    if (code.length === SIGN_IN_CODE_LENGTH) submitCode();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        rules={{
          validate: (code) =>
            code.length === SIGN_IN_CODE_LENGTH || t('code.incomplete', { length: SIGN_IN_CODE_LENGTH }),
        }}
        label={t('code.label')}
        hint={hint}
        placeholder={CODE_PLACEHOLDER}
        direction="ltr"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
        style={CODE_STYLE}
        onChangeText={handleCodeChange}
        onSubmitEditing={submitCode}
      />
      <ErrorNotice error={requestError} action={{ label: t('common:retry'), onPress: submitCode }} />
      <Button label={t('code.submit')} isLoading={verifyCode.isPending} onPress={submitCode} />
    </>
  );
}
