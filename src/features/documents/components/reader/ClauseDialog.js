import { Dialog } from '../../../../components/Dialog';
import { EmptyState } from '../../../../components/EmptyState';
import { ListRow } from '../../../../components/ListRow';
import { QueryView } from '../../../../components/QueryView';
import { usePaneNavigation } from '../../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../../hooks/useFormatter';
import { formatPassageTitle } from '../../../../utils/citations';
import { findTermsInText } from '../../../dictionary/termMatching';
import { BookmarkDialog } from '../../../projects/components/AddToProjectDialogs';
import { NoteDialog } from '../../../projects/components/NoteDialog';

function TermsDialog({ passage, onClose }) {
  const { t, language } = useFormatter();
  const { openScreen } = usePaneNavigation();
  const termsQuery = useDatabaseQuery(findTermsInText, [passage.text]);

  function openTerm(term) {
    onClose();
    openScreen('Term', { termId: term.id });
  }

  function renderTerms(terms) {
    if (terms.length === 0) return <EmptyState icon="book-outline" title={t('documents.reader.noTerms')} />;
    return terms.map((term, index) => (
      <ListRow
        key={term.id}
        hasChevron
        title={term.en}
        subtitle={language === 'zh-Hans' ? term.zhHans : term.zhHant}
        isLast={index === terms.length - 1}
        onPress={() => openTerm(term)}
      />
    ));
  }

  return (
    <Dialog title={t('documents.reader.termsTitle')} icon="book-outline" body="rows" onClose={onClose}>
      <QueryView query={termsQuery}>{renderTerms}</QueryView>
    </Dialog>
  );
}

/** The dialog of the clause action `name`, or nothing for any other name. */
export function ClauseDialog({ name, passage, onClose }) {
  const formatter = useFormatter();
  if (name === 'bookmark') return <BookmarkDialog passage={passage} onClose={onClose} />;
  if (name === 'terms') return <TermsDialog passage={passage} onClose={onClose} />;
  if (name !== 'note') return null;
  const note = { targetType: 'passage', targetId: passage.id };
  return <NoteDialog note={note} subject={formatPassageTitle(formatter, passage)} onClose={onClose} />;
}
