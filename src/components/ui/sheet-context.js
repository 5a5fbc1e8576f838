import { createContext } from 'react';

export const IsInSheetContext = createContext(false);

/** Holds a function that counts a sheet as open and returns the function that stops counting it. */
export const RegisterSheetContext = createContext(null);
