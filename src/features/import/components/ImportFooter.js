import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Notice } from '../../../components/ui';
import { useIsOnline } from '../../../lib/connectivity';
import { OfflineCard } from './ProblemCard';

/** The general messages of these codes would mislead here: the phone is online again, or an earlier attempt arrived. */
const REWORDED_ERROR_CODES = ['offline', 'idempotency_conflict'];

export function ImportFooter({ error, isReady, onSubmit }) {
  const { t } = useTranslation('import');
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? <UploadError error={error} /> : <OfflineCard />}
      <Button
        label={error ? t('common:retry') : t('form.summarize')}
        disabled={!isOnline || !isReady}
        onPress={() => onSubmit()}
      />
    </>
  );
}

function UploadError({ error }) {
  const { t } = useTranslation('import');
  if (!REWORDED_ERROR_CODES.includes(error?.code)) return <ErrorNotice error={error} />;
  return <Notice tone="danger" icon={CircleAlert} message={t(`uploadErrors.${error.code}`)} />;
}
