import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, RowGroup, SectionLabel, showToast } from '../../../components/ui';
import { useSignOut } from '../../auth/api';
import { useDeleteAllData, useRequestAccountDeletion } from '../api';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();
  const deleteAllData = useDeleteAllData();
  const requestAccountDeletion = useRequestAccountDeletion();

  return (
    <>
      <SectionLabel label={t('account')} />
      <RowGroup>
        <AccountAction name="signOut" mutation={signOut} icon={LogOut} isIconMirrored />
        <AccountAction name="deleteData" mutation={deleteAllData} icon={Trash} isDanger />
        <AccountAction name="deleteAccount" mutation={requestAccountDeletion} icon={UserX} isDanger />
      </RowGroup>
    </>
  );
}

/** A row that runs `mutation` after a confirmation. Each of these mutations ends the session. */
function AccountAction({ name, mutation, isDanger = false, ...rowProps }) {
  const { t } = useTranslation('settings');
  const [isConfirming, setIsConfirming] = useState(false);
  const [error, setError] = useState(null);

  // Ending the session unmounts this component, after which `mutate` would not call its callbacks.
  function runMutation() {
    setError(null);
    mutation.mutateAsync().then(() => showToast({ message: t(`accountActions.${name}.done`) }), setError);
  }

  function closeSheet() {
    setError(null);
    setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        title={t(`accountActions.${name}.label`)}
        isDanger={isDanger}
        onPress={() => setIsConfirming(true)}
        {...rowProps}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`accountActions.${name}.title`)}
          message={t(`accountActions.${name}.message`)}
          confirmLabel={t(`accountActions.${name}.confirm`)}
          isDanger={isDanger}
          isPending={mutation.isPending}
          error={error}
          onConfirm={runMutation}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
