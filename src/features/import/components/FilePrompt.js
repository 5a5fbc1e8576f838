import { MAX_MESSAGE_AGE_DAYS } from '@tachles/common';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Button, NavigationBar, Notice, PageTitle, ScrollScreen, Text } from '../../../components/ui';
import { useIsOnline } from '../../../lib/connectivity';
import { ExportGuide } from './ExportGuide';
import { FileErrorCard, OfflineCard } from './ProblemCard';

/** Import before it has a chat: how to export one, and why the last file was refused. */
export function FilePrompt({ isReading, error, onPickFile }) {
  const { t } = useTranslation('import');
  const isOnline = useIsOnline();

  const footer = (
    <>
      {!isOnline && <OfflineCard />}
      {isOnline && error && <FileErrorCard error={error} />}
      <Button
        label={isReading ? t('prompt.reading') : t('prompt.pickFile')}
        icon={FolderOpen}
        isLoading={isReading}
        disabled={!isOnline}
        onPress={onPickFile}
      />
    </>
  );

  return (
    <ScrollScreen header={<NavigationBar />} footer={footer} hasOfflineBanner={false}>
      <PageTitle eyebrow={t('eyebrow')} title={t('prompt.title')} />
      <Text color="textMuted" className="px-1">
        {t('prompt.intro')}
      </Text>
      <ExportGuide />
      <Notice
        tone="plain"
        icon={ShieldCheck}
        message={t('prompt.privacy', { dayCount: MAX_MESSAGE_AGE_DAYS })}
        className="mt-auto pt-6"
      />
    </ScrollScreen>
  );
}
