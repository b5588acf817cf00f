import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Section } from '../../../components/Section';
import { colors, spacing } from '../../../constants/theme';
import { usePaneNavigation, useSelectedParams } from '../../../contexts/PaneContext';
import { useLayout } from '../../../hooks/useLayout';
import { selectDocumentsTab, showAsk, showDocumentSearch } from '../../../store/documentsPaneSlice';
import { BookmarkDialog } from '../../projects/components/AddToProjectDialogs';
import { ExplanationPanel } from './ExplanationPanel';
import { PassageCard } from './PassageCard';

function AllDocumentsButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return <Button label={t('ask.askAllDocuments')} onPress={() => dispatch(showAsk(null))} />;
}

function NoAnswerButtons({ searchText, project }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <>
      <Button
        icon="search-outline"
        label={t('ask.searchInstead')}
        onPress={() => dispatch(showDocumentSearch(searchText))}
      />
      {project && <AllDocumentsButton />}
    </>
  );
}

function EmptyScope({ project }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <EmptyState
      icon="documents-outline"
      title={t('ask.emptyScope.title')}
      message={project ? t('ask.emptyScope.project', { name: project.name }) : t('ask.emptyScope.library')}
    >
      <Button
        variant="primary"
        label={t('ask.emptyScope.openLibrary')}
        onPress={() => dispatch(selectDocumentsTab('library'))}
      />
      {project && <AllDocumentsButton />}
    </EmptyState>
  );
}

/** `answer` is a result of answerQuestion, and `project` its scope or null. */
export function AnswerView({ answer, question, project }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { openScreen } = usePaneNavigation();
  const openPassageId = useSelectedParams('Reader')?.passageId;
  const [passageToBookmark, setPassageToBookmark] = useState(null);
  const { passages, hasEvidence, hasDocuments, searchText } = answer;

  if (!hasDocuments) return <EmptyScope project={project} />;
  const noAnswerButtons = <NoAnswerButtons searchText={searchText} project={project} />;
  if (passages.length === 0) {
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title={t('ask.noAnswer.title')}
        message={t('ask.noAnswer.message')}
      >
        {noAnswerButtons}
      </EmptyState>
    );
  }

  function openPassage({ id, versionId, highlightTerms, excerptPage }) {
    openScreen('Reader', { versionId, passageId: id, highlightTerms, page: excerptPage });
  }

  const passageCards = passages.map((passage, index) => (
    <PassageCard
      key={passage.id}
      passage={passage}
      number={index + 1}
      isSelected={isWide && passage.id === openPassageId}
      onOpen={() => openPassage(passage)}
      onBookmark={() => setPassageToBookmark(passage)}
    />
  ));
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {hasEvidence ? (
        <>
          <ExplanationPanel
            passages={passages}
            question={question}
            onOpenPassage={(number) => openPassage(passages[number - 1])}
          />
          {passageCards}
        </>
      ) : (
        <>
          <Card isPadded>
            <AppText variant="heading" role="heading" aria-live="polite">
              {t('ask.noAnswer.title')}
            </AppText>
            <AppText color={colors.textSecondary}>{t('ask.noAnswer.message')}</AppText>
            <ButtonRow>{noAnswerButtons}</ButtonRow>
          </Card>
          <Section title={t('ask.noAnswer.nearest')} style={styles.nearestSection}>
            {passageCards}
          </Section>
        </>
      )}
      {passageToBookmark && (
        <BookmarkDialog passage={passageToBookmark} onClose={() => setPassageToBookmark(null)} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  nearestSection: { gap: 10, marginTop: spacing.sm },
});
