import { TEMPORARY_DIRECTORY } from '../../constants/directories';

const EXPORTS_DIRECTORY = `${TEMPORARY_DIRECTORY}/exports`;
const DEFAULT_BASE_NAME = 'Plumbline';
// File systems allow 255 bytes, and a character takes up to four.
const MAX_BASE_NAME_LENGTH = 60;

const MIME_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

/** Returns a name that is valid on iOS, Android and the recipient's Windows, and unambiguous in a URI. */
export function createFileName(baseName, extension) {
  const validName = baseName.replace(/[\\/:*?"<>|#%^`[\]{}\p{Cc}\p{Cf}\p{Cs}\s]+/gu, ' ');
  const shortName = [...validName.replace(/^[. ]+/, '')].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${shortName.replace(/[. ]+$/, '') || DEFAULT_BASE_NAME}.${extension}`;
}

/**
 * Writes `content` (base64 or a Uint8Array) and opens the share sheet. The receiving app may read the
 * file after the sheet closes, so it stays until the next export or launch.
 *
 * @param {{baseName: string, extension: 'pdf' | 'xlsx' | 'docx', content: string | Uint8Array}} file
 */
export async function shareExportFile({ fileStore, shareSheet }, { baseName, extension, content }) {
  const fileName = createFileName(baseName, extension);
  const path = `${EXPORTS_DIRECTORY}/${fileName}`;
  await fileStore.deletePath(EXPORTS_DIRECTORY);
  await fileStore.writeFile(path, content);
  await shareSheet.shareFile({
    uri: await fileStore.getUri(path),
    fileName,
    mimeType: MIME_TYPES[extension],
  });
}
