import { joinDetails } from '../../utils/formatting';
import { listPapersByIds } from './indexRepository';

export function listPaperFavourites(database, itemIds) {
  return listPapersByIds(database, itemIds);
}

export function describePaperFavourite(formatter, paper) {
  return {
    title: formatter.localize(paper.title),
    subtitle: joinDetails([paper.reference, formatter.localize(paper.sourceName)]),
    sourceParts: [formatter.formatInstitution(paper.institution), formatter.formatDate(paper.issued)],
    route: { name: 'Paper', params: { paperId: paper.id } },
  };
}
