import fc from 'fast-check';
import { computeEditDistances, listSpellingKeys } from './spelling';

test.each([
  ['crane', 'crane', 0],
  ['crnae', 'crane', 1],
  ['cran', 'crane', 1],
  ['ccrane', 'crane', 1],
  ['crain', 'crane', 2],
])('the distance from %s to %s is %i', (source, target, expectedDistance) => {
  expect(computeEditDistances(source, target, 2).distance).toBe(expectedDistance);
});

test('reports a distance above the limit for unrelated words', () => {
  expect(computeEditDistances('crane', 'mortar', 2).distance).toBeGreaterThan(2);
});

test('measures an unfinished word against the nearest prefix', () => {
  expect(computeEditDistances('scafol', 'scaffolding', 1).prefixDistance).toBe(1);
});

test('a word shares a spelling key with each single edit of itself', () => {
  const applyEdit = (word, index, letter) => [
    word.slice(0, index) + word.slice(index + 1),
    word.slice(0, index) + letter + word.slice(index),
    word.slice(0, index) + letter + word.slice(index + 1),
    word.slice(0, index) + word.charAt(index + 1) + word[index] + word.slice(index + 2),
  ];
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-z]{4,12}$/),
      fc.nat(),
      fc.stringMatching(/^[a-z]$/),
      (word, index, letter) => {
        const keys = listSpellingKeys(word);
        for (const typo of applyEdit(word, index % word.length, letter)) {
          expect(listSpellingKeys(typo).some((key) => keys.includes(key))).toBe(true);
        }
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
