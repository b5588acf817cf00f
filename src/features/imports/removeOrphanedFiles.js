import { listImportedFilePaths } from './importRepository';
import { DOCUMENTS_DIRECTORY } from '../../constants/directories';

/** Deletes the files that no version refers to, which an interrupted import or deletion leaves. */
export async function removeOrphanedFiles({ database, fileStore }) {
  const files = await fileStore.listFiles(DOCUMENTS_DIRECTORY);
  if (files.length === 0) return;
  const referencedPaths = new Set(await listImportedFilePaths(database));
  const orphanedFiles = files.filter(({ path }) => !referencedPaths.has(path));
  // A file that cannot be deleted wastes space, but must not stop the launch.
  await Promise.allSettled(orphanedFiles.map(({ path }) => fileStore.deletePath(path)));
}
