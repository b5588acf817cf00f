import { formatVersion } from '../../utils/citations';
import { formatFileSize, joinDetails } from '../../utils/formatting';

const isChinese = (language) => language.startsWith('zh');

/** "included", "imported" or "links": a key of `documents.groups`. */
export function getDocumentGroup({ isRestricted, origin }) {
  return isRestricted ? 'links' : origin;
}

/** The newest version in the interface language, or else the newest of all. `versions` are newest first. */
export function selectDefaultVersion(versions, language) {
  return versions.find((version) => isChinese(version.language) === isChinese(language)) ?? versions[0];
}

/** The version in the other language: that of the same date where there is one, else the newest. */
export function selectTranslation(versions, { language, issued }) {
  const translations = versions.filter((version) => isChinese(version.language) !== isChinese(language));
  return translations.find((version) => version.issued === issued) ?? translations[0];
}

/** A document with text opens in the reader, and a link-only document at its details. */
export function getDocumentRoute(document, language) {
  const version = selectDefaultVersion(document.versions, language);
  return version
    ? { name: 'Reader', params: { versionId: version.id } }
    : { name: 'Document', params: { documentId: document.id } };
}

/** Source name, version and date of a document with its `versions`. */
export function listDocumentSourceParts(formatter, document) {
  const version = selectDefaultVersion(document.versions, formatter.language);
  const institution = formatter.formatInstitution(document.institution);
  if (version) return [institution, formatVersion(formatter, version)];
  if (document.issued) return [institution, formatter.formatDate(document.issued)];
  return [institution, document.sourceDate && formatter.formatSourceDate(document)];
}

/** Whether two versions with text share a language. */
export function canCompareVersions(versions) {
  const languages = versions.filter((version) => version.isTextIndexed).map((version) => version.language);
  return new Set(languages).size < languages.length;
}

/** "English · 31 pages". Included text has no printed pages, and a file without text no known language. */
export function formatVersionDetails({ t }, version) {
  return joinDetails([
    version.isTextIndexed && t(`common.languages.${version.language}`),
    version.filePath && version.pageCount > 0 && t('documents.pageCount', { count: version.pageCount }),
    version.fileSize && formatFileSize(version.fileSize),
  ]);
}
