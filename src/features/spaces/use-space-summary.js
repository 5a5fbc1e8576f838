import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/bidi';
import { useFormatters } from '../../i18n/use-formatters';

/** Returns a line such as "2 chats · updated today". */
export function useSpaceSummary(space) {
  const { t } = useTranslation('spaces');
  const { formatDaysAgo } = useFormatters();
  return joinDetails([
    t('chatCount', { count: space.chatCount }),
    t('updated', { when: formatDaysAgo(space.updatedAt, { isMidSentence: true }) }),
  ]);
}
