import { describeTermFavourite, listTermFavourites } from '../dictionary/favouriteItems';
import { describeCompanyFavourite, listCompanyFavourites } from '../directory/favouriteItems';
import { describeDocumentFavourite, listDocumentFavourites } from '../documents/favouriteItems';
import { describePaperFavourite, listPaperFavourites } from '../indexes/favouriteItems';
import { describeSeriesFavourite, listSeriesFavourites } from '../statistics/favouriteItems';

/**
 * Keyed by item type, in display order. `listRows(database, itemIds)` returns the rows that exist, and
 * `describeRow(formatter, row)` returns `{title, subtitle, sourceParts, route}`. `tabName`, with
 * `documentsTab`, is where such items are starred.
 */
export const FAVOURITE_KINDS = {
  term: {
    icon: 'book-outline',
    tabName: 'Dictionary',
    listRows: listTermFavourites,
    describeRow: describeTermFavourite,
  },
  series: {
    icon: 'stats-chart-outline',
    tabName: 'Data',
    listRows: listSeriesFavourites,
    describeRow: describeSeriesFavourite,
  },
  document: {
    icon: 'document-text-outline',
    tabName: 'Documents',
    documentsTab: 'library',
    listRows: listDocumentFavourites,
    describeRow: describeDocumentFavourite,
  },
  paper: {
    icon: 'newspaper-outline',
    tabName: 'Documents',
    documentsTab: 'indexes',
    listRows: listPaperFavourites,
    describeRow: describePaperFavourite,
  },
  company: {
    icon: 'business-outline',
    tabName: 'Directory',
    listRows: listCompanyFavourites,
    describeRow: describeCompanyFavourite,
  },
};
