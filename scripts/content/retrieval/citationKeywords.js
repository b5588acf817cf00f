const SECTION_ID_PATTERN = /^s(\d+[A-Z]*)$/;

/**
 * Returns the keyword by which a question that cites a chapter or section finds it, such as "section38F",
 * and the forms in which people write that citation. A provision in a schedule has none.
 */
export function describeCitation({ documentId, provisionId }) {
  if (provisionId === null) {
    const chapter = documentId.replace('cap-', '');
    return { keyword: `chapter${chapter}`, forms: [`cap ${chapter}`, `cap${chapter}`, `chapter ${chapter}`, `第${chapter}章`] };
  }
  const number = SECTION_ID_PATTERN.exec(provisionId)?.[1];
  if (!number) return null;
  const englishForms = ['section ', 's ', 's', 'regulation ', 'reg ', 'reg'].map((prefix) => prefix + number);
  return { keyword: `section${number}`, forms: [...englishForms, `第${number}條`] };
}
