import { createContext, useContext } from 'react';

export const FormattersContext = createContext(null);

/** @returns {ReturnType<typeof import('./formatters').createFormatters>} an object that is stable until midnight */
export function useFormatters() {
  return useContext(FormattersContext);
}
