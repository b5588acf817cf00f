import { useDispatch } from 'react-redux';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { showDocumentSearch } from '../../../store/documentsPaneSlice';

/** Returns a function that opens the Documents tab with a search for its argument. */
export function useDocumentSearch() {
  const dispatch = useDispatch();
  const { openTab } = usePaneNavigation();
  return function searchDocuments(queryText) {
    dispatch(showDocumentSearch(queryText));
    openTab('Documents');
  };
}
