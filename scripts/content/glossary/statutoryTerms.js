import { toBaseKey } from '../../../src/features/dictionary/termKeys';
import { containsHan } from '../../../src/search/normalization';
import { groupBy, uniqueBy } from '../../../src/utils/collections';
import { toTermId } from './parseGlossary';

// One clause can define several terms. Each is followed by its translation, where it has one.
function listTermPairs(definedTerms, language) {
  const isOwnLanguage = (text) => containsHan(text) === (language !== 'en');
  return definedTerms.flatMap((text, index) => {
    if (!text || !isOwnLanguage(text)) return [];
    const nextText = definedTerms[index + 1];
    const translation = nextText && !isOwnLanguage(nextText) ? nextText : undefined;
    return language === 'en' ? [{ en: text, zh: translation }] : [{ en: translation, zh: text }];
  });
}

function listVersionDefinitions({ chapter, language, versionId, passages }) {
  return passages.flatMap(({ definedTerms = [], provisionId, text }, position) =>
    listTermPairs(definedTerms, language)
      .filter((pair) => pair.en)
      .map((pair) => ({ ...pair, chapter, language, provisionId, text, passageId: `${versionId}:${position}` })),
  );
}

/**
 * Returns the definitions in each chapter's newest versions, as `{en, zh, chapter, text, passageIds}`.
 * The English and Chinese texts of one definition are joined, English first.
 */
export function listStatutoryDefinitions(legislation) {
  const newestVersions = [...groupBy(legislation, ({ chapter, language }) => `${chapter} ${language}`).values()]
    .map((versions) => versions.at(-1))
    .sort((left, right) => left.chapter.localeCompare(right.chapter, 'en', { numeric: true }) || left.language.localeCompare(right.language));
  const groups = groupBy(
    newestVersions.flatMap(listVersionDefinitions),
    ({ chapter, provisionId, en }) => `${chapter} ${provisionId} ${toBaseKey(en)}`,
  );
  return [...groups.values()].map((group) => ({
    en: group[0].en,
    zh: group.find((definition) => definition.zh)?.zh,
    chapter: group[0].chapter,
    text: group[0].text,
    passageIds: uniqueBy(group, (definition) => definition.language).map((definition) => definition.passageId),
  }));
}

/**
 * Returns entries for the defined terms that `selection` lists by discipline and chapter. A term is
 * skipped where the glossary has it, or where its chapter is absent or no longer defines it.
 */
export function createStatutoryEntries(definitions, selection, glossary) {
  const glossaryKeys = new Set(glossary.flatMap(({ en, synonyms }) => [en, ...synonyms].map(toBaseKey)));
  const definitionsByName = groupBy(definitions, ({ chapter, en }) => `${chapter} ${en}`);
  const entries = Object.entries(selection).flatMap(([discipline, namesByChapter]) =>
    Object.entries(namesByChapter)
      .flatMap(([chapter, names]) => names.map((name) => definitionsByName.get(`${chapter} ${name}`)?.[0]))
      .filter((definition) => definition?.zh && !glossaryKeys.has(toBaseKey(definition.en)))
      .map(({ en, zh, chapter, text }) => ({
        id: toTermId(en),
        discipline,
        en,
        zh,
        chapter,
        statutoryText: text,
        abbreviations: [],
        synonyms: [],
        zhSynonyms: [],
        site: [],
        mainland: [],
        related: [],
      })),
  );
  return uniqueBy(entries, (entry) => entry.id);
}

/**
 * Returns the rows of `statutory_definitions`. A definition belongs to an entry if both its terms are
 * names of the entry. One of the English headword with other Chinese is listed last, as another sense.
 */
export function linkDefinitions(entries, definitions) {
  const definitionsByKey = groupBy(definitions, (definition) => toBaseKey(definition.en));
  return entries.flatMap((entry) => {
    const chineseKeys = new Set([entry.zh, ...entry.zhSynonyms].map(toBaseKey));
    const hasSameChinese = ({ zh }) => zh !== undefined && chineseKeys.has(toBaseKey(zh));
    const listDefinitions = (name) => definitionsByKey.get(toBaseKey(name)) ?? [];
    const links = [...listDefinitions(entry.en), ...entry.synonyms.flatMap(listDefinitions).filter(hasSameChinese)].map(
      (definition) => ({ ...definition, isOtherSense: definition.zh !== undefined && !hasSameChinese(definition) }),
    );
    const getOrder = ({ isOtherSense, chapter }) => 2 * isOtherSense + Number(chapter !== entry.chapter);
    return uniqueBy(links, (link) => link.passageIds[0])
      .sort((left, right) => getOrder(left) - getOrder(right))
      .map(({ passageIds, isOtherSense }, position) => ({ termId: entry.id, position, passageIds, isOtherSense }));
  });
}
