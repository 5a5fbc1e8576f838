import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { isScheduled } from './item-dates';
import { isEditable } from './item-types';

/** Returns the `{ label, icon, onPress }` of each menu or toolbar command, or null where it does not apply to `item`. */
export function useItemCommands(item, chat, actions) {
  const { t } = useTranslation('items');
  const buildCommand = (isAvailable, label, icon, action) =>
    isAvailable ? { label, icon, onPress: () => action(item, chat) } : null;

  return {
    edit: buildCommand(isEditable(item), t('common:edit'), Pencil, actions.openEditor),
    calendar: buildCommand(isScheduled(item), t('actions.addToCalendar'), CalendarPlus, actions.addToCalendar),
    calendarFile: buildCommand(isScheduled(item), t('actions.shareCalendarFile'), FileDown, actions.shareCalendarFile),
    share: buildCommand(Boolean(chat), t('actions.share'), Share, actions.shareItem),
    dismiss: buildCommand(!item.dismissed, t('actions.dismiss'), EyeOff, actions.dismissItem),
    restore: buildCommand(item.dismissed, t('actions.restore'), Undo2, actions.restoreItem),
  };
}
