import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice } from '../../../components/ui';
import { useLocale } from '../../../i18n/locale-context';
import { useRequestCode } from '../api';
import { useCountdown } from '../use-countdown';

const RESEND_COOLDOWN_SECONDS = 30;

/** Requests another code, after a cooldown that starts on mount. */
export function ResendButton({ email, onSent }) {
  const { t } = useTranslation('auth');
  const { language } = useLocale();
  const requestCode = useRequestCode();
  const remainingSeconds = useCountdown(RESEND_COOLDOWN_SECONDS);

  return (
    <>
      <Button
        variant="ghost"
        label={remainingSeconds > 0 ? t('code.resendIn', { count: remainingSeconds }) : t('code.resend')}
        disabled={remainingSeconds > 0}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate({ email, locale: language }, { onSuccess: onSent })}
      />
      <ErrorNotice error={requestCode.error} />
    </>
  );
}
