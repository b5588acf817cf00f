import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { getQueryKey } from '../../../hooks/useDatabaseQuery';
import { searchDocuments } from '../search/searchDocuments';

/** Loads results page by page. Each page names its `queryText`, since the last results stay while the next load. */
export function useDocumentSearch(queryText, filters) {
  const { database } = useServices();
  const { language } = useTranslation().i18n;
  return useInfiniteQuery({
    queryKey: getQueryKey(searchDocuments, [queryText, filters, language]),
    queryFn: async ({ pageParam: offset }) => ({
      queryText,
      ...(await searchDocuments(database, queryText, { filters, language, offset })),
    }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
    enabled: queryText.trim() !== '',
  });
}
