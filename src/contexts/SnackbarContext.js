import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);

export const HideSnackbarContext = createContext(null);

export function useHideSnackbar() {
  return useContext(HideSnackbarContext);
}

/** @returns {(message: string, action?: {label: string, onPress: () => void}) => void} */
export function useShowSnackbar() {
  return useContext(SnackbarContext);
}
