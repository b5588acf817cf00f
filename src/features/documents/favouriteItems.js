import { formatDocumentReference } from '../../utils/citations';
import { joinDetails } from '../../utils/formatting';
import { getDocumentRoute, listDocumentSourceParts } from './documentDescriptions';
import { listDocumentsByIds } from './documentRepository';

export function listDocumentFavourites(database, itemIds) {
  return listDocumentsByIds(database, itemIds);
}

export function describeDocumentFavourite(formatter, document) {
  return {
    title: formatter.localize(document.title),
    subtitle: joinDetails([
      formatDocumentReference(formatter, document),
      formatter.t(`documents.types.${document.docType}`),
    ]),
    sourceParts: listDocumentSourceParts(formatter, document),
    route: getDocumentRoute(document, formatter.language),
  };
}
