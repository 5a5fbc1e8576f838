import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui';
import { useDevice } from '../../lib/device-context';
import { useCalendarActions } from '../calendar/use-calendar-actions';
import { useShareActions } from '../share/use-share-actions';
import { useUpdateItem } from './api';

/**
 * Returns `{ actions, sheet }`. `actions` keeps its identity, so memoized rows can take it as a prop. `sheet` is the
 * open menu or editor; pass both to `ItemSheet`.
 */
export function useItemActions() {
  const { t } = useTranslation('items');
  const { haptics } = useDevice();
  const updateItem = useUpdateItem();
  const { addToCalendar, shareCalendarFile } = useCalendarActions();
  const { shareItem } = useShareActions();
  const [sheet, setSheet] = useState(null);

  const actions = useMemo(() => {
    const restoreItem = (item) => updateItem(item, { dismissed: false });
    return {
      addToCalendar,
      shareCalendarFile,
      shareItem,
      updateItem,
      restoreItem,
      dismissItem(item) {
        updateItem(item, { dismissed: true });
        const undoAction = { label: t('common:undo'), onPress: () => restoreItem(item) };
        showToast({ message: t('dismissedToast'), action: undoAction });
      },
      togglePin(item) {
        haptics.playSelection();
        updateItem(item, { pinned: !item.pinned });
      },
      toggleDone(todo) {
        if (todo.done) haptics.playSelection();
        else haptics.playSuccess();
        updateItem(todo, { done: !todo.done });
      },
      openMenu: (item, chat) => setSheet({ kind: 'menu', item, chat }),
      openEditor: (item, chat) => setSheet({ kind: 'editor', item, chat }),
      closeSheet: () => setSheet(null),
    };
  }, [addToCalendar, haptics, shareCalendarFile, shareItem, t, updateItem]);

  return { actions, sheet };
}
