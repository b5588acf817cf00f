import { useSelector } from 'react-redux';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listVersionsByIds } from '../documentRepository';

const MAX_SHOWN_COUNT = 5;

export function useRecentVersions() {
  const versionIds = useSelector((state) => state.history.versionIds);
  const { data: versions = [] } = useDatabaseQuery(listVersionsByIds, [versionIds], {
    keepsPreviousData: true,
  });
  return versions.slice(0, MAX_SHOWN_COUNT);
}
