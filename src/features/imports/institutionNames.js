import { getInstitutionName, KNOWN_INSTITUTIONS } from '../../constants/institutions';
import { toSearchKey } from '../../search/normalization';

const SUGGESTION_COUNT = 4;
const COMMON_INSTITUTIONS = [
  'Buildings Department',
  'Development Bureau',
  'Labour Department',
  'Hong Kong Housing Authority',
];

const listNameKeys = (institution) =>
  Object.values(getInstitutionName(institution)).filter(Boolean).map(toSearchKey);

/** Returns a known institution's stored name however it was typed, so that one filter finds all its documents. */
export function resolveInstitution(text) {
  const key = toSearchKey(text);
  return KNOWN_INSTITUTIONS.find((institution) => listNameKeys(institution).includes(key)) ?? text;
}

/** Returns the institutions that complete `text`, those of earlier imports first. */
export function suggestInstitutions(text, usedInstitutions) {
  const key = toSearchKey(text);
  const candidates = [...new Set([...usedInstitutions, ...COMMON_INSTITUTIONS, ...KNOWN_INSTITUTIONS])];
  return candidates
    .filter((institution) => listNameKeys(institution).some((nameKey) => nameKey.includes(key)))
    .slice(0, SUGGESTION_COUNT);
}
