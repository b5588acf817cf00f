import { listComparisons } from '../projects/savedComparisonRepository';
import { listBookmarks } from '../projects/bookmarkRepository';
import { listNotes } from '../projects/noteRepository';
import { getProject } from '../projects/projectRepository';
import { listSnapshots } from '../projects/snapshotRepository';

/** In the order of the report's sections. */
export const ITEM_KINDS = ['bookmarks', 'notes', 'comparisons', 'snapshots'];

/** Resolves to the `project` and a list for each of ITEM_KINDS, or null. Comparisons have no diff. */
export async function getProjectContents(database, projectId) {
  const project = await getProject(database, projectId);
  if (!project) return null;
  return {
    project,
    bookmarks: await listBookmarks(database, projectId),
    notes: await listNotes(database, projectId),
    comparisons: await listComparisons(database, projectId),
    snapshots: await listSnapshots(database, projectId),
  };
}
