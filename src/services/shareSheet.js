import { shareAsync } from 'expo-sharing';

export const shareSheet = {
  /** Resolves when the sheet closes. The receiving app may read the file later, so it must stay. */
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};
