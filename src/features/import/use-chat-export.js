import { useRef, useState } from 'react';

import { useDevice } from '../../lib/device-context';
import { toWallClock } from '../../lib/wall-clock';
import { readExport } from './read-export';
import { usePendingShareEffect } from './use-pending-share';

/**
 * Reads the export that the user picks or shares, and deletes the app's copy of it.
 * Returns `{ pickFile, readId, isReading, chatExport, error }`, where at most one of the last three is set.
 */
export function useChatExport() {
  const { files, incomingShare } = useDevice();
  const [state, setState] = useState(() => ({ isReading: incomingShare.isPending() }));
  const latestReadIdRef = useRef(0);
  const isPickerOpenRef = useRef(false);

  async function readSelection(getSelection) {
    latestReadIdRef.current += 1;
    const readId = latestReadIdRef.current;
    setState({ isReading: true });
    const result = await readAndRelease(getSelection);
    // A share can arrive while an earlier file is still being read.
    if (readId === latestReadIdRef.current) setState({ ...result, readId });
  }

  async function pickFile() {
    // Both platforms reject a second picker, which a double tap would request.
    if (isPickerOpenRef.current) return;
    isPickerOpenRef.current = true;
    try {
      const selection = await files.pickExport();
      if (selection) readSelection(() => selection);
    } catch (error) {
      setState({ error });
    } finally {
      isPickerOpenRef.current = false;
    }
  }

  usePendingShareEffect(() => readSelection(incomingShare.takeSelection));

  return { ...state, pickFile };
}

async function readAndRelease(getSelection) {
  try {
    const { files, release } = await getSelection();
    return { chatExport: await readExport(files, toWallClock(new Date())).finally(release) };
  } catch (error) {
    return { error };
  }
}
