import fs from 'node:fs';
import path from 'node:path';
import { formatFileSize } from '../../src/utils/formatting';
import { writeFile } from '../lib/paths';

/**
 * Runs each of `downloads`, `{name, fetchFile}`, and returns the names of those that failed. `fetchFile`
 * resolves to `{relativePath, content}`. No directory is created before a file is ready, because the
 * content build prefers the download directory, even an empty one, to other official files.
 */
export async function runDownloads(downloads, outputDirectory, printLine) {
  const failedNames = [];
  for (const [index, { name, fetchFile }] of downloads.entries()) {
    const prefix = `[${index + 1}/${downloads.length}] ${name}:`;
    try {
      const { relativePath, content } = await fetchFile();
      const filePath = path.join(outputDirectory, relativePath);
      // Renaming is atomic, so an interrupted write leaves the earlier file whole.
      writeFile(`${filePath}.partial`, content);
      fs.renameSync(`${filePath}.partial`, filePath);
      printLine(`${prefix} ${formatFileSize(Buffer.byteLength(content))}`);
    } catch (error) {
      failedNames.push(name);
      printLine(`${prefix} failed. ${error.message}`);
    }
  }
  return failedNames;
}
