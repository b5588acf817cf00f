import { formatDocumentReference, formatVersion } from '../../utils/citations';
import { joinDetails } from '../../utils/formatting';

// Each function takes a Formatter.

const ALIAS_KINDS = ['abbreviation', 'synonym', 'site', 'mainland'];

/** The Chinese of a term or of a LocalizedText: Traditional unless the interface is Simplified. */
export function formatChinese({ language }, { zhHant, zhHans }) {
  return language === 'zh-Hans' ? zhHans : zhHant;
}

export function formatHeadwords(formatter, term) {
  return `${term.en} ${formatChinese(formatter, term)}`;
}

export function formatDiscipline({ t }, discipline) {
  return t(`dictionary.disciplines.${discipline}`);
}

export function formatAlias(formatter, { text, zhHans = text }) {
  return formatChinese(formatter, { zhHant: text, zhHans });
}

/** Returns `{kind, label, text}` for each kind of alias that the term has. */
export function listAliasGroups(formatter, { aliases }) {
  const { t } = formatter;
  return ALIAS_KINDS.map((kind) => {
    const texts = aliases
      .filter((alias) => alias.kind === kind)
      .map((alias) => formatAlias(formatter, alias));
    return {
      kind,
      label: t(`dictionary.nameKinds.${kind}`),
      text: [...new Set(texts)].join(t('common.listSeparator')),
    };
  }).filter((group) => group.text);
}

/** Source name, version and date of a row of listTerms. An entry from the legislation cites its chapter. */
export function listSourceParts(formatter, { sourceName, version, sourceDate, chapter, statuteIssued }) {
  const details = statuteIssued
    ? [formatDocumentReference(formatter, { chapter }), formatVersion(formatter, { issued: statuteIssued })]
    : [formatter.t('common.version', { version }), formatter.formatDate(sourceDate)];
  return [formatter.localize(sourceName), ...details];
}

/** The clipboard text of a term's details. */
export function formatTermForCopying(formatter, term) {
  const definitions = term.definition
    ? [term.definition.en, formatChinese(formatter, term.definition)]
    : (term.statutoryDefinitions[0]?.passages ?? []).map((passage) => passage.text);
  return [
    formatHeadwords(formatter, term),
    ...definitions,
    joinDetails(listSourceParts(formatter, term)),
  ].join('\n');
}
