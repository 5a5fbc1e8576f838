const RELOAD_MARKER_KEY = 'layoutDirectionReload';

/**
 * Gives the native layout `direction`. React Native reads the direction only at start-up, so a change needs a reload.
 * A stored marker limits that to one attempt, which prevents a loop on a phone that does not apply the change.
 * @param {'rtl' | 'ltr'} direction
 * @returns {Promise<{ isReloadPending: boolean }>}
 */
export async function syncLayoutDirection({ layout, storage }, direction) {
  const isRtl = direction === 'rtl';
  // Also applied when it already matches, so that a later change of the phone's language does not flip the layout.
  layout.applyDirection(isRtl);

  if (layout.isRtl() === isRtl) {
    await storage.removeItem(RELOAD_MARKER_KEY);
    return { isReloadPending: false };
  }
  if ((await storage.getItem(RELOAD_MARKER_KEY)) === direction) return { isReloadPending: false };

  await storage.setItem(RELOAD_MARKER_KEY, direction);
  await layout.reload();
  return { isReloadPending: layout.isRtl() !== isRtl };
}
