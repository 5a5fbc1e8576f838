import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDevice } from '../../lib/device-context';
import { useServices } from '../../lib/services-context';
import { readSelection } from './read-selection';
import { usePendingShareEffect } from './use-pending-share';

/**
 * Reads the export that the user picks or shares, and deletes the app's copy of it.
 * Returns `{ pickFile, readId, isReading, chatExport, error }`, where at most one of the last three is set.
 * If the session expires, the export and `draft` are kept for the next sign-in.
 */
export function useChatExport(draft) {
  const { files } = useDevice();
  const { pendingExport } = useServices();
  const [state, setState] = useState(() => ({ isReading: pendingExport.isPending() }));
  const latestReadRef = useRef(null);
  const isPickerOpenRef = useRef(false);

  async function showReadResult(readResult) {
    const readId = (latestReadRef.current?.readId ?? 0) + 1;
    latestReadRef.current = { readId, readResult };
    setState({ isReading: true });
    const { chatExport, error } = await readResult;
    // A share can arrive while an earlier file is still being read.
    if (readId === latestReadRef.current.readId) setState({ chatExport, error, readId });
  }

  async function pickFile() {
    // Both platforms reject a second picker, which a double tap would request.
    if (isPickerOpenRef.current) return;
    isPickerOpenRef.current = true;
    try {
      const selection = await files.pickExport();
      if (selection) showReadResult(readSelection(() => selection));
    } catch (error) {
      setState({ error });
    } finally {
      isPickerOpenRef.current = false;
    }
  }

  usePendingShareEffect(() => showReadResult(pendingExport.takeExport()));
  useSuspendOnSessionExpiry(latestReadRef, draft);

  return { ...state, pickFile };
}

/** The file's copy is already deleted, so the export would be lost when an expired session unmounts Import. */
function useSuspendOnSessionExpiry(latestReadRef, draft) {
  const { pendingExport, session } = useServices();
  const suspendIfExpired = useEffectEvent((userId) => {
    const readResult = latestReadRef.current?.readResult;
    if (readResult && session.store.getState().isExpired) pendingExport.suspendImport({ userId, readResult, draft });
  });

  useEffect(() => {
    const userId = session.store.getState().user?.id;
    return () => suspendIfExpired(userId);
  }, [session]);
}
