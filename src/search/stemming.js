import { stemmer } from 'stemmer';

// British spellings are folded to American ones, whose suffixes the Porter stemmer knows.
const SPELLING_RULES = [
  [
    /^(.{2,}(?:[dglnrt]|[io]m|as))(?<!pr|^sunr|^adver?t|^expert|prom)is(e|es|ed|er|ers|ing|ation|ations|able)$/,
    '$1iz$2',
  ],
  [/lys(e|es|ed|er|ing)$/, 'lyz$1'],
  [/^(.{2,}[bdilmnpv])our/, '$1or'],
  [/([bt])re(s?)$/, '$1er$2'],
  [/^(lic|def|off)enc/, '$1ens'],
  [/^storey(s?)$/, 'story'],
  [/^programme/, 'program'],
  [/^aluminium/, 'aluminum'],
  [/^kerb/, 'curb'],
  [/^tyre/, 'tire'],
  [/^grey/, 'gray'],
  [/^draught/, 'draft'],
  [/^judgement/, 'judgment'],
  [/^instalment/, 'installment'],
  [/mould/, 'mold'],
  [/sulph/, 'sulf'],
];

/** Returns one spelling for the British and American forms of a normalised word. */
export function foldSpelling(word) {
  return SPELLING_RULES.reduce(
    (spelling, [pattern, replacement]) => spelling.replace(pattern, replacement),
    word,
  );
}

/** Reduces a normalised English word to its stem. Other tokens are returned as they are. */
export function stemWord(word) {
  return /^[a-z]{3,}$/.test(word) ? stemmer(foldSpelling(word)) : word;
}
