import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const APP_DIRECTORY_NAME = 'plumbline';

export function getAppDirectory() {
  return new Directory(Paths.document, APP_DIRECTORY_NAME);
}

export function toFileSystemPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, '')).replace(/\/$/, '');
}

/**
 * Creates the directory of the database and the imported files. Contacts leave the device only by
 * export, so iOS excludes it from backups; on Android `allowBackup` is off for the whole app.
 */
export async function prepareAppDirectory() {
  const directory = getAppDirectory();
  directory.create({ idempotent: true });
  if (Platform.OS === 'ios') {
    // The library prepends "file://" and parses the result as a URL, so the path stays percent-encoded.
    await ReactNativeBlobUtil.ios.excludeFromBackupKey(directory.uri.replace(/^file:\/\//, ''));
  }
  return directory;
}
