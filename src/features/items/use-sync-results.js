import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui';
import { useErrorMessage } from '../../i18n/use-error-message';
import { queryKeys } from '../../lib/query-keys';
import { useServices } from '../../lib/services-context';

/** A Chat counts only its undismissed items, and the server copies a `selfSender` to related Chats. */
const FIELDS_AFFECTING_CHATS = ['dismissed', 'selfSender'];

/** Refetches what a synced change made stale, and reverts and reports a change that the server rejected. */
export function useSyncResults() {
  const { t } = useTranslation('items');
  const getErrorMessage = useErrorMessage();
  const { changeQueue, queryClient } = useServices();

  useEffect(() => {
    return changeQueue.subscribe(({ entry, error }) => {
      if (error) {
        showToast({ message: t('changeRejected', { reason: getErrorMessage(error) }), tone: 'danger' });
        queryClient.invalidateQueries();
      } else if (FIELDS_AFFECTING_CHATS.some((field) => field in entry.changes)) {
        queryClient.invalidateQueries({ queryKey: queryKeys.chats });
      }
    });
  }, [changeQueue, getErrorMessage, queryClient, t]);
}
