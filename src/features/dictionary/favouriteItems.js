import { joinDetails } from '../../utils/formatting';
import { formatChinese, formatDiscipline, listSourceParts } from './termFormatting';
import { listTerms } from './termRepository';

export const listTermFavourites = listTerms;

export function describeTermFavourite(formatter, term) {
  return {
    title: term.en,
    subtitle: joinDetails([formatChinese(formatter, term), formatDiscipline(formatter, term.discipline)]),
    sourceParts: listSourceParts(formatter, term),
    route: { name: 'Term', params: { termId: term.id } },
  };
}
