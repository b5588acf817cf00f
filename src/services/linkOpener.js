import { openURL } from 'expo-linking';

export const linkOpener = {
  /** Hands an https, http, tel or mailto URL to the system. Rejects if no app can open it. */
  openUrl: (url) => openURL(url),
};
