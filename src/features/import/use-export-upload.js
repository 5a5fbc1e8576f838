import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui';
import { useDevice } from '../../lib/device-context';
import { useSettings } from '../../lib/settings';
import { useUploadChat } from './api';

/**
 * Uploads `chatExport` and opens Processing. Every attempt sends the same idempotency key, so a retry after a lost
 * response makes one Chat. The upload continues if the user leaves the screen.
 */
export function useExportUpload({ messages, dateOrder, isTruncated }) {
  const { t } = useTranslation('import');
  const { createUuid } = useDevice();
  const { updateSettings } = useSettings();
  const { mutateAsync, isPending, isSuccess, error } = useUploadChat();
  const [idempotencyKey, setIdempotencyKey] = useState(() => createUuid());
  const isMountedRef = useIsMountedRef();

  async function startUpload({ title, spaceId, langHint }) {
    try {
      const fields = { title, spaceId, langHint, dateOrder, isTruncated };
      const { chatId } = await mutateAsync({ ...fields, messages, idempotencyKey });
      updateSettings({ lastSpaceId: spaceId });
      if (isMountedRef.current) router.replace(`/chats/${chatId}/processing`);
    } catch (uploadError) {
      // An earlier attempt with other fields did arrive. The user is told so, and may then import a second copy.
      if (uploadError.code === 'idempotency_conflict') setIdempotencyKey(createUuid());
      if (!isMountedRef.current) showToast({ message: t('form.uploadFailed', { title }), tone: 'danger' });
    }
  }

  return { startUpload, isUploading: isPending || isSuccess, error };
}

function useIsMountedRef() {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}
