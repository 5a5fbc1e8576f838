import { showToast } from '../../components/ui';
import { useErrorMessage } from '../../i18n/use-error-message';
import { useSetSelfSender } from '../chats/api';

/** `saveSelfSender(null)` skips the question. `pendingSender` is undefined unless a request is in flight. */
export function useSaveSelfSender(chatId, onSaved) {
  const mutation = useSetSelfSender();
  const getErrorMessage = useErrorMessage();

  function saveSelfSender(selfSender) {
    const showError = (error) => showToast({ message: getErrorMessage(error), tone: 'danger' });
    mutation.mutate({ id: chatId, selfSender }, { onSuccess: onSaved, onError: showError });
  }

  return { saveSelfSender, pendingSender: mutation.isPending ? mutation.variables.selfSender : undefined };
}
