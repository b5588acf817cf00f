import { getVersionDetails, listVersionPassages } from '../../database/passageQueries';
import { AppError } from '../../utils/AppError';
import { comparePassages } from './diff/comparePassages';

/** Returns why two rows of `version_details` cannot be compared, as the name of an error, or null. */
export function findComparisonObstacle(left, right) {
  if (!left || !right) return 'versionMissing';
  if (left.documentId !== right.documentId) return 'differentDocuments';
  if (left.id === right.id) return 'sameVersion';
  if (!left.isTextIndexed || !right.isTextIndexed) return 'noText';
  return left.language === right.language ? null : 'differentLanguages';
}

function countClauses(diff) {
  const countType = (type) => diff.filter((clause) => clause.type === type).length;
  return {
    addedCount: countType('added'),
    removedCount: countType('removed'),
    changedCount: countType('changed'),
    movedCount: countType('moved'),
    renumberedCount: diff.filter((clause) => clause.type === 'unchanged' && clause.previous).length,
  };
}

/** Resolves to `{summary, diff}`, as a saved comparison has them. `options` are those of comparePassages. */
export async function compareVersions(database, leftVersionId, rightVersionId, options) {
  const left = await getVersionDetails(database, leftVersionId);
  const right = await getVersionDetails(database, rightVersionId);
  const obstacle = findComparisonObstacle(left, right);
  if (obstacle) {
    throw new AppError(
      `comparisons.${obstacle}`,
      `Cannot compare version "${leftVersionId}" with "${rightVersionId}": ${obstacle}`,
    );
  }
  const diff = await comparePassages(
    await listVersionPassages(database, leftVersionId),
    await listVersionPassages(database, rightVersionId),
    options,
  );
  return { summary: { left, right, ...countClauses(diff) }, diff };
}
