import { listVersionPassages } from '../../src/database/passageQueries';
import { compareVersions } from '../../src/features/comparisons/compareVersions';
import { saveComparison } from '../../src/features/projects/savedComparisonRepository';
import { addBookmark } from '../../src/features/projects/bookmarkRepository';
import { saveNote } from '../../src/features/projects/noteRepository';
import { createProject } from '../../src/features/projects/projectRepository';

export const SAMPLE_VERSION_IDS = ['sample-contract-v1', 'sample-contract-v2'];

/** Creates a project with two bookmarks of the sample contract, and a note on the first one's passage. */
export async function createBookmarkedProject(
  database,
  { name = 'Kai Tak Area 2B', noteBody = 'Ask the surveyor.' } = {},
) {
  const { id: projectId } = await createProject(database, name);
  const passages = (await listVersionPassages(database, SAMPLE_VERSION_IDS[0])).filter(
    ({ kind }) => kind === 'clause',
  );
  await addBookmark(database, { projectId, passage: passages[0], label: 'First bookmark' });
  await addBookmark(database, { projectId, passage: passages[1], label: 'Second bookmark' });
  await saveNote(database, { projectId, targetType: 'passage', targetId: passages[0].id, body: noteBody });
  return { projectId, passages };
}

export async function saveSampleComparison(database, projectId) {
  return saveComparison(database, projectId, await compareVersions(database, ...SAMPLE_VERSION_IDS));
}
