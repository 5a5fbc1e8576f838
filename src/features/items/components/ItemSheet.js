import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../../../components/ui';
import { isScheduled } from '../item-dates';
import { isEditable } from '../item-types';
import { EditItemSheet } from './EditItemSheet';

/** Renders the sheet that `useItemActions` has opened, if any. */
export function ItemSheet({ sheet, actions }) {
  if (!sheet) return null;
  const { kind, item, chat } = sheet;
  if (kind === 'menu') return <ItemMenu item={item} chat={chat} actions={actions} />;
  return <EditItemSheet item={item} chat={chat} onSave={actions.updateItem} onClose={actions.closeSheet} />;
}

function ItemMenu({ item, chat, actions }) {
  const { t } = useTranslation('items');
  const buildEntry = (label, icon, action) => ({ label, icon, onPress: () => action(item, chat) });
  const entries = [
    isEditable(item) && buildEntry(t('common:edit'), Pencil, actions.openEditor),
    isScheduled(item) && buildEntry(t('actions.addToCalendar'), CalendarPlus, actions.addToCalendar),
    isScheduled(item) && buildEntry(t('actions.shareCalendarFile'), FileDown, actions.shareCalendarFile),
    buildEntry(t('actions.share'), Share, actions.shareItem),
    item.dismissed
      ? buildEntry(t('actions.restore'), Undo2, actions.restoreItem)
      : buildEntry(t('actions.dismiss'), EyeOff, actions.dismissItem),
  ];
  return <MenuSheet title={item.title} actions={entries.filter(Boolean)} onClose={actions.closeSheet} />;
}
