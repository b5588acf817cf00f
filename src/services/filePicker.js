import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const filePicker = {
  /** Resolves to the `{uri, name, size}` of a temporary copy, or null if cancelled. `size` can be missing. */
  async pickFile(mimeType) {
    const result = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ uri, name, size }] = result.assets;
    return { uri, name, size };
  },

  /** Deletes the temporary copy. */
  async releaseFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
