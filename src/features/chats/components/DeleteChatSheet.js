import { useTranslation } from 'react-i18next';

import { ConfirmSheet, showToast } from '../../../components/ui';
import { useDeleteChat } from '../api';

export function DeleteChatSheet({ chat, onClose, onDeleted }) {
  const { t } = useTranslation('chats');
  const deleteChat = useDeleteChat();

  function handleSuccess() {
    showToast({ message: t('deletion.done') });
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      title={t('deletion.title')}
      message={t('deletion.message', { title: chat.title })}
      confirmLabel={t('common:delete')}
      isPending={deleteChat.isPending}
      error={deleteChat.error}
      onConfirm={() => deleteChat.mutate(chat.id, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
