import { createLocalizedText, toSimplified } from '../contentFiles';

function listAliases({ abbreviations, synonyms, zhSynonyms, site, mainland }, { toJyutping, toPinyin }) {
  const createCantoneseAlias = (kind, text) => ({ kind, text, zhHans: toSimplified(text), reading: toJyutping(text) });
  return [
    ...abbreviations.map((text) => ({ kind: 'abbreviation', text })),
    ...synonyms.map((text) => ({ kind: 'synonym', text })),
    ...zhSynonyms.map((text) => createCantoneseAlias('synonym', text)),
    ...site.map((text) => createCantoneseAlias('site', text)),
    ...mainland.map((text) => ({ kind: 'mainland', text, reading: toPinyin(text) })),
  ];
}

/** Returns the row of `terms` for an entry, with its generated Simplified forms and readings. */
export function createTerm(entry, sourceId, romanizer) {
  const zhHans = toSimplified(entry.zh);
  return {
    id: entry.id,
    discipline: entry.discipline,
    en: entry.en,
    zhHant: entry.zh,
    zhHans,
    jyutping: romanizer.toJyutping(entry.zh),
    pinyin: romanizer.toPinyin(zhHans),
    aliases: listAliases(entry, romanizer),
    definition: entry.definition ? createLocalizedText(entry.definition, entry.definitionZh) : null,
    relatedIds: entry.related,
    chapter: entry.chapter,
    sourceId,
  };
}
