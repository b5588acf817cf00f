import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';

// Function names cannot be keys: the release bundle minifies them.
const queryFunctionIds = new Map();

export function getQueryKey(queryFunction, queryArguments) {
  if (!queryFunctionIds.has(queryFunction)) queryFunctionIds.set(queryFunction, queryFunctionIds.size);
  return [queryFunctionIds.get(queryFunction), ...queryArguments];
}

/**
 * Runs the module-level `queryFunction(database, ...queryArguments)`, and again after each committed
 * write, or for a hidden screen once it is shown.
 * A reply to earlier arguments never replaces a later one. `keepsPreviousData` shows the last
 * result while the next loads, as a search box needs.
 */
export function useDatabaseQuery(
  queryFunction,
  queryArguments = [],
  { isEnabled = true, keepsPreviousData = false } = {},
) {
  const { database } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: getQueryKey(queryFunction, queryArguments),
    queryFn: () => queryFunction(database, ...queryArguments),
    enabled: isEnabled && isFocused,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
