import { tokenizeText } from '../../../search/tokenization';
import { computeEditDistances } from '../../dictionary/spelling';
import { listCorrections } from '../../dictionary/corrections';
import { listUnknownTokenIndexes } from './retrievalRepository';

// A short word is too often one edit away from an unrelated one.
const CORRECTABLE_WORD_PATTERN = /\b[a-z]{6,}\b/gi;
const MAX_EDIT_DISTANCE = 1;

/** Replaces each English word that no document or concept has by a glossary word one edit away, if any. */
export async function correctSpelling(database, question) {
  const words = (question.match(CORRECTABLE_WORD_PATTERN) ?? []).map((word) => word.toLowerCase());
  const unknownIndexes = await listUnknownTokenIndexes(
    database,
    words.map((word) => tokenizeText(word)[0]),
  );
  if (unknownIndexes.length === 0) return question;
  const unknownWords = unknownIndexes.map((index) => words[index]);
  const correctionLists = await listCorrections(database, unknownWords);
  return question.replace(CORRECTABLE_WORD_PATTERN, (typedWord) => {
    const word = typedWord.toLowerCase();
    const isNear = ({ text }) =>
      computeEditDistances(word, text, MAX_EDIT_DISTANCE).distance <= MAX_EDIT_DISTANCE;
    return correctionLists[unknownWords.indexOf(word)]?.find(isNear)?.text ?? typedWord;
  });
}
