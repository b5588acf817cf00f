export const NEWEST_VERSIONS = 'newest';
export const OLDER_VERSIONS = 'older';
export const ALL_VERSIONS = 'all';
const VERSION_LABEL_PREFIX = 'label:';

/** Null accepts any value. `version` is one of the constants above, or the result of toLabelFilter. */
export const DEFAULT_FILTERS = {
  institution: null,
  docType: null,
  version: NEWEST_VERSIONS,
  origin: null,
  language: null,
};

export const toLabelFilter = (versionLabel) => VERSION_LABEL_PREFIX + versionLabel;

export function hasChangedFilters(filters) {
  return Object.keys(DEFAULT_FILTERS).some((name) => filters[name] !== DEFAULT_FILTERS[name]);
}

/** A condition on the columns of `documents`, with the filters as JSON in parameter 1. */
export const DOCUMENT_FILTER_SQL = `
  institution = coalesce(?1 ->> 'institution', institution)
  AND doc_type = coalesce(?1 ->> 'docType', doc_type)
  AND origin = coalesce(?1 ->> 'origin', origin)
  AND chapter IS coalesce(?1 ->> 'chapter', chapter)`;

/** Selects the ids of the versions that pass the filters in parameter 1. */
export const FILTERED_VERSIONS_SQL = `
  SELECT id FROM version_details
  WHERE ${DOCUMENT_FILTER_SQL}
    AND language = coalesce(?1 ->> 'language', language)
    AND CASE ?1 ->> 'version'
      WHEN '${ALL_VERSIONS}' THEN true
      WHEN '${NEWEST_VERSIONS}' THEN is_newest
      WHEN '${OLDER_VERSIONS}' THEN NOT is_newest
      ELSE '${VERSION_LABEL_PREFIX}' || version_label = ?1 ->> 'version'
    END`;

/** The values that the library holds for each filter. */
export function listFilterValues(database) {
  const selectValues = (columnName, tableName) => `(
    SELECT json_group_array(${columnName})
    FROM (SELECT DISTINCT ${columnName} FROM ${tableName} WHERE ${columnName} <> '' ORDER BY 1))`;
  return database.getFirst(`
    SELECT ${selectValues('institution', 'documents')} AS institutions_json,
      ${selectValues('doc_type', 'documents')} AS doc_types_json,
      ${selectValues('version_label', 'document_versions')} AS version_labels_json,
      ${selectValues('language', 'document_versions')} AS languages_json`);
}
