import fs from 'node:fs';
import path from 'node:path';
import { listFilePaths } from '../../lib/paths';
import { parseLegislation } from './parseLegislation';

/**
 * Returns each version in the official files, oldest first within a chapter, as parseLegislation does,
 * with its `documentId` and `versionId`. A passage's id is `${versionId}:${its index}`.
 */
export function readLegislation(officialFilesDirectory) {
  if (!officialFilesDirectory) return [];
  return listFilePaths(path.join(officialFilesDirectory, 'legislation'))
    .filter((filePath) => filePath.endsWith('.xml'))
    .map((filePath) => {
      const version = parseLegislation(fs.readFileSync(filePath, 'utf8'));
      const documentId = `cap-${version.chapter}`;
      return { ...version, documentId, versionId: `${documentId}-${version.issued}-${version.language}` };
    });
}
