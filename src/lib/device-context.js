import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** Returns the device modules that the entry point supplied. */
export function useDevice() {
  return useContext(DeviceContext);
}
