import { MAX_PDF_SIZE_BYTES } from '../../constants/limits';
import { AppError } from '../../utils/AppError';
import { formatFileSize } from '../../utils/formatting';
import { createTimeSlicer } from '../../utils/timeSlicing';

const CHUNK_BYTE_COUNT = 1024 * 1024;
const EDGE_BYTE_COUNT = 32 * 1024;
const HEADER_BYTE_COUNT = 1024;

const toLatin1Text = (bytes) => Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

function checkFileSize(name, size) {
  if (size === 0) throw new AppError('imports.emptyFile', `File "${name}" has 0 bytes`);
  if (size > MAX_PDF_SIZE_BYTES) {
    const message = `File "${name}" has ${size} bytes: expected at most ${MAX_PDF_SIZE_BYTES}`;
    throw new AppError('imports.fileTooLarge', message, { values: { size: formatFileSize(size) } });
  }
}

// The reader cannot seek, so the bytes in between are read and discarded.
async function readTail(reader, readByteCount) {
  const yieldIfDue = createTimeSlicer();
  let skippedByteCount = reader.size - EDGE_BYTE_COUNT - readByteCount;
  for (; skippedByteCount > 0; skippedByteCount -= CHUNK_BYTE_COUNT) {
    await reader.readBytes(Math.min(skippedByteCount, CHUNK_BYTE_COUNT));
    await yieldIfDue();
  }
  return toLatin1Text(await reader.readBytes(EDGE_BYTE_COUNT));
}

// pdf.js recovers part of a truncated file without an error. A whole file has no object after its last marker.
function isTruncated(tailText) {
  const markerIndex = tailText.lastIndexOf('%%EOF');
  if (markerIndex === -1) return /[^\s\0]/.test(tailText);
  return /\d obj\b/.test(tailText.slice(markerIndex));
}

// FNV-1a.
function computeChecksum(text) {
  let checksum = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1)
    checksum = Math.imul(checksum ^ text.charCodeAt(index), 0x01000193);
  return (checksum >>> 0).toString(16);
}

/**
 * Checks a picked file, and resolves to its `{uri, name, size, contentHash}`. The hash covers the size
 * and both ends, which hold a PDF's id and object offsets: hashing 100 MB in Hermes takes too long.
 */
export async function inspectPdfFile(fileStore, { uri, name }) {
  const reader = await fileStore.openReader(uri);
  try {
    const { size } = reader;
    checkFileSize(name, size);
    const headText = toLatin1Text(await reader.readBytes(EDGE_BYTE_COUNT));
    if (!headText.slice(0, HEADER_BYTE_COUNT).includes('%PDF-')) {
      throw new AppError('imports.notPdf', `File "${name}" has no %PDF- header`);
    }
    const edgeText = headText + (await readTail(reader, headText.length));
    if (isTruncated(edgeText.slice(-EDGE_BYTE_COUNT))) {
      throw new AppError('imports.damagedFile', `File "${name}" does not end with %%EOF`);
    }
    return { uri, name, size, contentHash: `${size}-${computeChecksum(edgeText)}` };
  } finally {
    await reader.close();
  }
}
