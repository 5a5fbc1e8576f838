import { useTranslation } from 'react-i18next';

import { ConfirmSheet, showToast } from '../../../components/ui';
import { useDeleteSpace } from '../api';

export function DeleteSpaceSheet({ space, onClose, onDeleted }) {
  const { t } = useTranslation('spaces');
  const deleteSpace = useDeleteSpace();

  function handleSuccess() {
    showToast({ message: t('deletion.done') });
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={t('deletion.title')}
      message={t('deletion.message', { name: space.name })}
      confirmLabel={t('common:delete')}
      isPending={deleteSpace.isPending}
      error={deleteSpace.error}
      onConfirm={() => deleteSpace.mutate(space.id, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
