import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);

/** @returns {(message: string, action?: {label: string, onPress: () => void}) => void} */
export function useShowSnackbar() {
  return useContext(SnackbarContext);
}
