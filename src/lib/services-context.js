import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the objects that `startServices` created. */
export function useServices() {
  return useContext(ServicesContext);
}
