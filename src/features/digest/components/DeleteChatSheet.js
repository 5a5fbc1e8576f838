import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ui';
import { useDeleteChat } from '../../chats/api';

export function DeleteChatSheet({ chat, onClose }) {
  const { t } = useTranslation('digest');
  const deletion = useDeleteChat();

  return (
    <ConfirmSheet
      title={t('delete.title')}
      message={t('delete.message', { title: chat.title })}
      confirmLabel={t('common:delete')}
      isPending={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(chat.id, { onSuccess: () => router.dismissTo(`/spaces/${chat.spaceId}`) })}
      onClose={onClose}
    />
  );
}
