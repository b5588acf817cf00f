import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListControls, ListSurface } from '../../../components/ListPane';
import { SearchField } from '../../../components/SearchField';
import { usePaneNavigation, useSelectedParams } from '../../../contexts/PaneContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { searchTerms } from '../termSearch';
import { DictionaryHome } from './DictionaryHome';
import { DisciplineFilter } from './DisciplineFilter';
import { DisciplineTerms } from './DisciplineTerms';
import { TermResults } from './TermResults';

/** The search box and the discipline filter, over results, a discipline's terms or the home list. */
export function TermLookup() {
  const { t } = useTranslation();
  const { database } = useServices();
  const { openScreen } = usePaneNavigation();
  const [fieldText, setFieldText] = useState('');
  const [discipline, setDiscipline] = useState(null);
  const queryText = fieldText.trim();
  const hasOpenTerm = useSelectedParams('Term') !== null;
  useBackHandler(discipline !== null && !hasOpenTerm, () => setDiscipline(null));

  // The list may still show the results of the previous keystroke.
  const [openFirstResult] = useAction(async () => {
    const [term] = await searchTerms(database, queryText, { discipline });
    if (term) openScreen('Term', { termId: term.id });
  });

  function renderList() {
    if (queryText) {
      return (
        <TermResults
          queryText={queryText}
          discipline={discipline}
          onClearFilter={() => setDiscipline(null)}
        />
      );
    }
    if (discipline) return <DisciplineTerms key={discipline} discipline={discipline} />;
    return <DictionaryHome onSelectDiscipline={setDiscipline} />;
  }

  return (
    <>
      <ListControls>
        <SearchField
          value={fieldText}
          placeholder={t('dictionary.searchPlaceholder')}
          onChangeText={setFieldText}
          onSubmitEditing={openFirstResult}
        />
        <DisciplineFilter discipline={discipline} onChange={setDiscipline} />
      </ListControls>
      <ListSurface>{renderList()}</ListSurface>
    </>
  );
}
