import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { ListSectionHeader } from '../../../components/Section';
import { colors } from '../../../constants/theme';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { addRecentItem, clearRecentItems } from '../../../store/historySlice';
import { formatNumber } from '../../../utils/formatting';
import { DISCIPLINE_ICONS, DISCIPLINES } from '../disciplines';
import { formatDiscipline } from '../termFormatting';
import { countTermsByDiscipline, listTerms } from '../termRepository';
import { TermRow } from './TermRow';

const COLLAPSED_RECENT_COUNT = 5;

function RecentTerms() {
  const { t } = useFormatter();
  const dispatch = useDispatch();
  const showSnackbar = useShowSnackbar();
  const [isExpanded, setIsExpanded] = useState(false);
  const termIds = useSelector((state) => state.history.termIds);
  const { data: terms = [] } = useDatabaseQuery(listTerms, [termIds], { keepsPreviousData: true });
  if (terms.length === 0) return null;

  function clearRecentTerms() {
    const restoreTerms = () =>
      termIds.toReversed().forEach((item) => dispatch(addRecentItem({ listName: 'termIds', item })));
    dispatch(clearRecentItems('termIds'));
    showSnackbar(t('dictionary.recentCleared'), { label: t('common.undo'), onPress: restoreTerms });
  }

  const visibleTerms = isExpanded ? terms : terms.slice(0, COLLAPSED_RECENT_COUNT);
  return (
    <>
      <ListSectionHeader
        title={t('dictionary.recent')}
        action={<Button variant="link" label={t('common.clear')} onPress={clearRecentTerms} />}
      />
      {visibleTerms.map((term) => (
        <TermRow key={term.id} term={term} />
      ))}
      {visibleTerms.length < terms.length && (
        <Button
          variant="link"
          label={t('dictionary.showAll', { total: terms.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

/** What the list shows before anything is typed: recent look-ups, and the disciplines. */
export function DictionaryHome({ onSelectDiscipline }) {
  const formatter = useFormatter();
  const { data: termCounts } = useDatabaseQuery(countTermsByDiscipline);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <RecentTerms />
      <ListSectionHeader title={formatter.t('dictionary.browse')} />
      {DISCIPLINES.map((discipline) => (
        <ListRow
          key={discipline}
          hasChevron
          icon={DISCIPLINE_ICONS[discipline]}
          title={formatDiscipline(formatter, discipline)}
          trailing={
            <AppText isNumeric variant="caption" color={colors.textSecondary}>
              {termCounts && formatNumber(termCounts[discipline])}
            </AppText>
          }
          onPress={() => onSelectDiscipline(discipline)}
        />
      ))}
    </ScrollView>
  );
}
