import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { usePaneNavigation } from '../../../../contexts/PaneContext';
import { useLayout } from '../../../../hooks/useLayout';
import { useReaderLocation } from '../../hooks/useReaderLocation';
import { usePositionSaving, useSavedPosition } from '../../hooks/useReaderPosition';
import { createReaderRows } from '../../reader/readerRows';
import {
  createHitTarget,
  createOpeningTarget,
  createPageTarget,
  createTarget,
  describeProvisionAt,
} from '../../reader/readerTargets';
import { createQueryPlans, listHighlightTerms } from '../../search/queryPlans';
import { ClauseActions } from './ClauseActions';
import { ClauseDialog } from './ClauseDialog';
import { ContentsDialog } from './ContentsDialog';
import { FindBar } from './FindBar';
import { PdfPane } from './PdfPane';
import { ReaderFrame } from './ReaderFrame';
import { ReaderList } from './ReaderList';

const NO_TERMS = [];

function getOpeningTerms({ highlightTerms, queryText = '' }) {
  return highlightTerms ?? createQueryPlans(queryText).slice(0, 1).flatMap(listHighlightTerms);
}

/** The reader of a version that has text. An imported file's PDF view covers the text, which keeps its position. */
export function TextReader({ version, versions, passages, params }) {
  const { t } = useTranslation();
  const { isDetailWide } = useLayout();
  const { replaceScreen } = usePaneNavigation();
  const rows = useMemo(() => createReaderRows(passages), [passages]);
  const savedPosition = useSavedPosition(version.id);
  const [terms, setTerms] = useState(() => getOpeningTerms(params));
  const location = useReaderLocation(rows, () =>
    createOpeningTarget({ rows, passages }, params, terms, savedPosition),
  );
  const [selectedPassage, setSelectedPassage] = useState(() =>
    passages.find(({ id, kind }) => id === params.passageId && kind === 'clause'),
  );
  const [dialogName, setDialogName] = useState(null);
  const [isFinding, setIsFinding] = useState(false);
  const [pdfPage, setPdfPage] = useState(null);
  const isPdfShown = pdfPage !== null;
  const readRowIndex = isPdfShown ? createPageTarget(rows, pdfPage).rowIndex : location.rowIndex;
  const readPosition = rows[readRowIndex].passage.position;
  usePositionSaving(version.id, readPosition);

  const closeDialog = () => setDialogName(null);
  const toggleSelection = useCallback(
    (passage) => setSelectedPassage((selected) => (selected?.id === passage.id ? undefined : passage)),
    [],
  );
  const clauseActions = useMemo(
    () =>
      selectedPassage && (
        <ClauseActions
          version={version}
          passage={selectedPassage}
          isDocked={!isDetailWide}
          onOpenDialog={setDialogName}
        />
      ),
    [version, selectedPassage, isDetailWide],
  );

  function showMatch(position, highlightTerms) {
    setTerms(highlightTerms);
    const passage = passages[position];
    if (!passage) return;
    setSelectedPassage(passage.kind === 'clause' ? passage : undefined);
    location.goToTarget(createHitTarget(rows, passage, highlightTerms));
  }

  function closeFind() {
    setIsFinding(false);
    setTerms(NO_TERMS);
  }

  function togglePdf() {
    if (isPdfShown && pdfPage !== location.page) location.goToTarget(createPageTarget(rows, pdfPage));
    setIsFinding(false);
    setPdfPage(isPdfShown ? null : location.page);
  }

  function openVersion(versionId) {
    const counterpart = describeProvisionAt(rows, readRowIndex);
    replaceScreen('Reader', { versionId, counterpart, highlightTerms: terms });
  }

  const tools = (
    <>
      {!isPdfShown && (
        <IconButton
          icon="list-outline"
          label={t('documents.reader.contents')}
          onPress={() => setDialogName('contents')}
        />
      )}
      {!isPdfShown && (
        <IconButton
          icon="search-outline"
          label={t('documents.reader.openFind')}
          onPress={() => setIsFinding(true)}
        />
      )}
      {Boolean(version.filePath) && (
        <Button
          variant="link"
          label={t(isPdfShown ? 'documents.reader.showText' : 'documents.reader.showPdf')}
          onPress={togglePdf}
        />
      )}
    </>
  );

  return (
    <ReaderFrame
      version={version}
      versions={versions}
      page={pdfPage ?? location.page}
      tools={tools}
      onOpenVersion={openVersion}
    >
      {isFinding && (
        <FindBar
          versionId={version.id}
          initialText={params.queryText}
          startPosition={readPosition}
          onMatch={showMatch}
          onClose={closeFind}
        />
      )}
      <View style={styles.fill}>
        <View aria-hidden={isPdfShown} style={styles.fill}>
          <ReaderList
            rows={rows}
            location={location}
            terms={terms}
            officialUrl={version.officialUrl}
            selectedPassageId={selectedPassage?.id}
            selectionActions={isDetailWide && clauseActions}
            onSelect={toggleSelection}
          />
          {!isDetailWide && clauseActions}
        </View>
        {isPdfShown && (
          <PdfPane filePath={version.filePath} page={pdfPage} onPageChange={(page) => setPdfPage(page)} />
        )}
      </View>
      {dialogName === 'contents' && (
        <ContentsDialog
          rows={rows}
          currentRowIndex={readRowIndex}
          onSelect={(row) => location.goToTarget(createTarget(rows, row.passage, row.start))}
          onClose={closeDialog}
        />
      )}
      <ClauseDialog name={dialogName} passage={selectedPassage} onClose={closeDialog} />
    </ReaderFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
