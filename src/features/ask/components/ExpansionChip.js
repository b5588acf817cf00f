import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Chip } from '../../../components/Chip';
import { showDocumentSearch } from '../../../store/documentsPaneSlice';

/** A word of the question and the word that was also searched for it. It opens that word's search. */
export function ExpansionChip({ expansion: { from, to } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Chip
      label={`${from} → ${to}`}
      aria-label={t('ask.alsoSearched', { from, to })}
      onPress={() => dispatch(showDocumentSearch(to))}
    />
  );
}
