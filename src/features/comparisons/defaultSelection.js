import { groupBy } from '../../utils/collections';

// Each function takes rows of listComparableVersions, which are newest first.

const countPinned = (versions) => versions.filter((version) => version.isPinned).length;

/** The first of the groups with the most pinned versions. */
function findMostPinnedGroup(groups) {
  return groups.reduce((bestGroup, group) =>
    countPinned(group) > countPinned(bestGroup) ? group : bestGroup,
  );
}

/** The project's document if it has one, else the document with the newest version. */
export function chooseDefaultDocumentId(versions) {
  const documentGroups = [...groupBy(versions, (version) => version.documentId).values()];
  return findMostPinnedGroup(documentGroups)[0].documentId;
}

/**
 * Of one document's versions, returns the earlier `left` and the later `right`: two that are pinned, else
 * the pinned one and the newest, else the two newest.
 */
export function chooseDefaultVersions(versions) {
  const textVersions = versions.filter((version) => version.isTextIndexed);
  const languageGroups = [...groupBy(textVersions, (version) => version.language).values()];
  const comparableGroups = languageGroups.filter((group) => group.length > 1);
  const candidates = comparableGroups.length > 0 ? findMostPinnedGroup(comparableGroups) : versions;
  const pinnedFirst = [
    ...candidates.filter(({ isPinned }) => isPinned),
    ...candidates.filter(({ isPinned }) => !isPinned),
  ];
  const chosenVersions = pinnedFirst.slice(0, 2);
  const [right, left] = candidates.filter((version) => chosenVersions.includes(version));
  return { left, right };
}
