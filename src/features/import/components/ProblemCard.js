import FileX from 'lucide-react-native/icons/file-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, useAnnouncement } from '../../../components/ui';
import { useErrorMessage } from '../../../i18n/use-error-message';

/** The server refuses an upload with these codes too, so the `errors` namespace has their titles. */
const API_ERROR_CODES = ['file_too_large', 'not_chat_export', 'no_recent_messages'];
const LOCAL_ERROR_CODES = ['no_file', 'multiple_files', 'message_too_long'];

/** Names what stops an import, and what to do about it. */
export function ProblemCard({ icon, title, hint }) {
  useAnnouncement(`${title}\n${hint}`);
  return (
    <View role="alert" accessible className="flex-row items-center gap-3 rounded-card bg-danger-muted px-4 py-3">
      <Icon icon={icon} size={24} color="danger" />
      <View className="flex-1 gap-0.5">
        <Text variant="label" color="danger">
          {title}
        </Text>
        <Text variant="caption">{hint}</Text>
      </View>
    </View>
  );
}

export function OfflineCard() {
  const { t } = useTranslation('import');
  return <ProblemCard icon={WifiOff} title={t('errors:offline')} hint={t('offlineHint')} />;
}

export function FileErrorCard({ error }) {
  const { t } = useTranslation('import');
  const getErrorMessage = useErrorMessage();

  if (API_ERROR_CODES.includes(error.code)) {
    return <ProblemCard icon={FileX} title={getErrorMessage(error)} hint={t(`fileHints.${error.code}`)} />;
  }
  // Anything else comes from the file system, or from a damaged or encrypted archive.
  const code = LOCAL_ERROR_CODES.includes(error.code) ? error.code : 'unreadable';
  return <ProblemCard icon={FileX} title={t(`fileErrors.${code}`)} hint={t(`fileHints.${code}`)} />;
}
