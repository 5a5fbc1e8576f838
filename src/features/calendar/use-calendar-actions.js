import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui';
import { useDevice } from '../../lib/device-context';
import { buildCalendarEvent } from './calendar-event';
import { buildCalendarFile } from './calendar-file';

/** Returns stable `addToCalendar(item, chat)` and `shareCalendarFile(item, chat)`, which show their own errors. */
export function useCalendarActions() {
  const { calendar, locale, sharing } = useDevice();
  const { t } = useTranslation('calendar');
  const isDialogOpenRef = useRef(false);

  return useMemo(() => {
    const shareFile = (event) => sharing.shareCalendarFile(buildCalendarFile(event, new Date()));
    const openFormOrShareFile = (event) => calendar.openEventForm(event).catch(() => shareFile(event));

    async function exportItem(item, chat, openDialog) {
      // The system rejects a second form or share sheet, which a double tap would request.
      if (isDialogOpenRef.current) return;
      isDialogOpenRef.current = true;
      try {
        // A Space lists its items even when the Chats have not loaded.
        await openDialog(buildCalendarEvent(item, chat?.timeZone ?? locale.getTimeZone()));
      } catch {
        showToast({ message: t('failed'), tone: 'danger' });
      } finally {
        isDialogOpenRef.current = false;
      }
    }

    return {
      addToCalendar: (item, chat) => exportItem(item, chat, openFormOrShareFile),
      shareCalendarFile: (item, chat) => exportItem(item, chat, shareFile),
    };
  }, [calendar, locale, sharing, t]);
}
