import { useState } from 'react';
import { useServices } from '../../lib/services-context';

/** @typedef {{ title: string | null, spaceId?: string, langHint: string }} ImportDraft A null `title` is unedited. */

/** Holds what the user entered on Import. It outlives the form, which is remounted for each file. */
export function useImportDraft(requestedSpaceId) {
  const { pendingExport } = useServices();
  const [changes, setChanges] = useState(pendingExport.getSuspendedDraft);
  return {
    draft: { title: null, spaceId: requestedSpaceId, langHint: 'auto', ...changes },
    updateDraft: (nextChanges) => setChanges((previousChanges) => ({ ...previousChanges, ...nextChanges })),
  };
}
