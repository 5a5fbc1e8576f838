import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui';
import { useDevice } from '../../lib/device-context';
import { buildCalendarEvent } from './calendar-event';
import { buildCalendarFile } from './calendar-file';

/** Returns stable `addToCalendar(item, chat)` and `shareCalendarFile(item, chat)`, which show their own errors. */
export function useCalendarActions() {
  const { calendar, sharing } = useDevice();
  const { t } = useTranslation('calendar');
  const isFormOpenRef = useRef(false);

  return useMemo(() => {
    async function shareCalendarFile(item, chat) {
      try {
        await sharing.shareCalendarFile(buildCalendarFile(buildCalendarEvent(item, chat.timeZone), new Date()));
      } catch {
        showToast({ message: t('failed'), tone: 'danger' });
      }
    }

    async function addToCalendar(item, chat) {
      // iOS rejects a second form, so a double tap would also start the fallback.
      if (isFormOpenRef.current) return;
      isFormOpenRef.current = true;
      try {
        await calendar.openEventForm(buildCalendarEvent(item, chat.timeZone));
      } catch {
        await shareCalendarFile(item, chat);
      } finally {
        isFormOpenRef.current = false;
      }
    }

    return { addToCalendar, shareCalendarFile };
  }, [calendar, sharing, t]);
}
