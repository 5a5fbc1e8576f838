import { createContext, useContext } from 'react';

export const LocaleContext = createContext(null);

/**
 * `isRtl` and `layoutDirection` describe the native layout. `firstWeekday` is 0 for Sunday.
 * @returns {{ language: 'he' | 'en', localeTag: string, isRtl: boolean, layoutDirection: 'rtl' | 'ltr',
 *   firstWeekday: number }}
 */
export function useLocale() {
  return useContext(LocaleContext);
}
