import { SUMMARY_RETENTION_DAYS, TRANSCRIPT_RETENTION_HOURS } from '@tachles/common';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionLabel } from '../../../components/ui';

const TOPIC_ICONS = { transcripts: Timer, digests: CalendarClock, sharing: ShieldCheck };
const RETENTION_PERIODS = { hours: TRANSCRIPT_RETENTION_HOURS, days: SUMMARY_RETENTION_DAYS };

export function PrivacySection() {
  const { t } = useTranslation('settings');
  return (
    <>
      <SectionLabel label={t('privacy')} />
      <RowGroup>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`privacyTopics.${topic}.title`, RETENTION_PERIODS)}
            subtitle={t(`privacyTopics.${topic}.detail`)}
            accessible
          />
        ))}
      </RowGroup>
    </>
  );
}
