import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../contexts/ServicesContext';
import { listVersionPassages } from '../../../database/passageQueries';
import { getQueryKey, useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getVersionWithSiblings } from '../reader/readerRepository';

/**
 * Returns the `query` whose state to show, and the `content` once it has data. The passages are a static
 * query: they never change, and reading thousands again after every bookmark would delay the next action.
 */
export function useReaderContent(versionId) {
  const { database } = useServices();
  const versionQuery = useDatabaseQuery(getVersionWithSiblings, [versionId]);
  const contentHash = versionQuery.data?.version.contentHash;
  const passagesQuery = useQuery({
    queryKey: getQueryKey(listVersionPassages, [versionId, contentHash]),
    queryFn: () => listVersionPassages(database, versionId),
    enabled: Boolean(contentHash),
    staleTime: 'static',
  });
  return {
    query: contentHash ? passagesQuery : versionQuery,
    content: { ...versionQuery.data, passages: passagesQuery.data },
  };
}
