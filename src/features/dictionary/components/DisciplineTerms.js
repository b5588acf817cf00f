import { QueryView } from '../../../components/QueryView';
import { ListSectionHeader } from '../../../components/Section';
import { VirtualList } from '../../../components/VirtualList';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/formatting';
import { formatDiscipline } from '../termFormatting';
import { listDisciplineTerms } from '../termRepository';
import { TermRow } from './TermRow';

const renderTerm = ({ item }) => <TermRow term={item} hasDiscipline={false} />;

/** A discipline's terms, from A to Z. */
export function DisciplineTerms({ discipline }) {
  const formatter = useFormatter();
  const query = useDatabaseQuery(listDisciplineTerms, [discipline]);
  const formatTitle = (count) =>
    joinDetails([formatDiscipline(formatter, discipline), formatter.t('dictionary.termCount', { count })]);
  return (
    <QueryView query={query}>
      {(terms) => (
        <>
          <ListSectionHeader title={formatTitle(terms.length)} />
          <VirtualList data={terms} renderItem={renderTerm} />
        </>
      )}
    </QueryView>
  );
}
