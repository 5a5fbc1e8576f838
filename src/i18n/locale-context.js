import { createContext, useContext } from 'react';

export const LocaleContext = createContext(null);

/**
 * `isRtl` is the direction of the native layout. `firstWeekday` is 0 for Sunday.
 * @returns {{ language: 'he' | 'en', isRtl: boolean, firstWeekday: number }}
 */
export function useLocale() {
  return useContext(LocaleContext);
}
