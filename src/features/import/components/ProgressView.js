import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { NavigationBar, Notice, PageTitle, ScrollScreen } from '../../../components/ui';
import { ProgressIllustration } from './ProgressIllustration';
import { ProgressSteps } from './ProgressSteps';

const COMPLETED_STEP_COUNTS = { uploading: 0, reading: 1, summarizing: 2, failed: 2, done: 4 };
/** In a shorter window, the illustration would push the note out of view. */
const MIN_ILLUSTRATION_WINDOW_HEIGHT = 720;

/** The screen that Import shows while it uploads, and Processing from then on. */
export function ProgressView({ title, messageCount, status, footer }) {
  const { t } = useTranslation('import');
  const { height } = useWindowDimensions();
  const completedStepCount = COMPLETED_STEP_COUNTS[status];
  const isFailed = status === 'failed';
  const hasIllustration = !isFailed && height >= MIN_ILLUSTRATION_WINDOW_HEIGHT;
  const note = status === 'uploading' ? t('processing.keepOpen') : t('processing.mayLeave');

  return (
    <ScrollScreen header={<NavigationBar />} footer={footer}>
      <PageTitle eyebrow={t('eyebrow')} title={title} subtitle={t('common:messageCount', { count: messageCount })} />
      {hasIllustration && <ProgressIllustration highlightCount={completedStepCount} />}
      <ProgressSteps completedStepCount={completedStepCount} isFailed={isFailed} />
      {!isFailed && <Notice tone="plain" icon={Info} message={note} className="mt-auto pt-6" />}
    </ScrollScreen>
  );
}
