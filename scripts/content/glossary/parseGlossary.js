import { Converter } from 'opencc-js';
import { z } from 'zod';
import { DISCIPLINES } from '../../../src/features/dictionary/disciplines';
import { toSearchKey } from '../../../src/search/normalization';
import { groupBy } from '../../../src/utils/collections';

// OpenCC converts these, but each is also a Traditional character in Hong Kong use.
const SHARED_CHARACTERS = new Set('台后里干斗范划准征余云丑几托游采群床峰秘岩灶吃涌咸栗郁唇扎占伙厘霉皂');

const text = z.string().trim().min(1);
const textList = z.array(text).default([]);
const entrySchema = z.strictObject({
  discipline: z.enum(DISCIPLINES),
  en: text,
  zh: text,
  abbreviations: textList,
  synonyms: textList,
  zhSynonyms: textList,
  site: textList,
  mainland: textList,
  chapter: z.union([text, z.int()]).transform(String).optional(),
  definition: text,
  definitionZh: text,
  related: z.array(text).min(1),
});

/** Favourites store this id, so a released headword keeps its letters. */
export function toTermId(headword) {
  return headword.toLowerCase().replace(/['’]/g, '').replace(/[^a-z0-9]+/g, '-').replace(/^-|-$/g, '');
}

function parseEntry(record) {
  const { data, error } = entrySchema.safeParse(record);
  if (error) throw new Error(`Invalid glossary entry "${record.en}" in ${record.discipline}: ${z.prettifyError(error)}`);
  return { id: toTermId(data.en), ...data };
}

function listDuplicateErrors(entries) {
  return [...groupBy(entries, (entry) => toSearchKey(entry.en)).values()]
    .filter((group) => group.length > 1)
    .map((group) => `Duplicate headword "${group[0].en}" in ${group.map((entry) => entry.discipline).join(' and ')}`);
}

function listRelatedIdErrors(entries) {
  const ids = new Set(entries.map((entry) => entry.id));
  return entries.flatMap(({ id, en, related }) =>
    related
      .filter((relatedId) => relatedId === id || !ids.has(relatedId))
      .map((relatedId) => `Related id "${relatedId}" of "${en}" is not the id of another entry`),
  );
}

function listScriptErrors(entries) {
  const convertToTraditional = Converter({ from: 'cn', to: 't' });
  const texts = entries.map(({ zh, zhSynonyms, site, definitionZh }) => [zh, ...zhSynonyms, ...site, definitionZh].join(''));
  return [...new Set(texts.join(''))]
    .filter((character) => !SHARED_CHARACTERS.has(character) && convertToTraditional(character) !== character)
    .map((character) => {
      const { en } = entries[texts.findIndex((entryText) => entryText.includes(character))];
      return `Simplified character "${character}" in a Traditional field of "${en}"`;
    });
}

/** Validates YAML records, each with its `discipline`, and returns them as entries. */
export function parseGlossary(records) {
  const entries = records.map(parseEntry);
  const errors = [...listDuplicateErrors(entries), ...listRelatedIdErrors(entries), ...listScriptErrors(entries)];
  if (errors.length > 0) throw new Error(`Invalid glossary:\n${errors.join('\n')}`);
  return entries;
}
