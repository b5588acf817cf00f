import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { ChipRow } from '../../../components/Chip';
import { ListControls } from '../../../components/ListPane';
import { QueryTooLongState } from '../../../components/QueryTooLongState';
import { QueryView } from '../../../components/QueryView';
import { MAX_QUERY_LENGTH } from '../../../constants/limits';
import { colors, spacing } from '../../../constants/theme';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useTrackUsage } from '../../../hooks/useTrackUsage';
import { addRecentItem } from '../../../store/historySlice';
import { listProjects } from '../../projects/projectRepository';
import { answerQuestion } from '../answerQuestion';
import { AnswerView } from '../components/AnswerView';
import { ExpansionChip } from '../components/ExpansionChip';
import { QuestionField } from '../components/QuestionField';
import { QuestionSuggestions } from '../components/QuestionSuggestions';
import { ScopeChip } from '../components/ScopeChip';

const isValidQuestion = (question) => question !== '' && question.length <= MAX_QUERY_LENGTH;

export function AskTab() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const trackUsage = useTrackUsage();
  const [question, setQuestion] = useState('');
  const projects = useDatabaseQuery(listProjects).data ?? [];
  const askProjectId = useSelector((state) => state.documentsPane.askProjectId);
  // The scope returns to all documents when its project is deleted.
  const project = projects.find(({ id }) => id === askProjectId) ?? null;
  const projectId = project?.id ?? null;
  const isValid = isValidQuestion(question);
  const answerQuery = useDatabaseQuery(answerQuestion, [question, projectId], { isEnabled: isValid });

  function askQuestion(text) {
    const newQuestion = text.trim();
    setQuestion(newQuestion);
    if (!isValidQuestion(newQuestion)) return;
    Keyboard.dismiss();
    trackUsage({ name: 'question_asked' });
    dispatch(addRecentItem({ listName: 'questions', item: newQuestion }));
  }

  return (
    <>
      <ListControls>
        <QuestionField question={question} onAsk={askQuestion} />
        <ChipRow>
          <ScopeChip projects={projects} project={project} />
          {answerQuery.data?.expansions.map((expansion) => (
            <ExpansionChip key={expansion.to} expansion={expansion} />
          ))}
        </ChipRow>
      </ListControls>
      {question === '' && <QuestionSuggestions onAsk={askQuestion} />}
      {question.length > MAX_QUERY_LENGTH && <QueryTooLongState icon="chatbubble-ellipses-outline" />}
      {isValid && (
        <QueryView query={answerQuery}>
          {(answer) => (
            <>
              <AnswerView
                key={`${projectId} ${question}`}
                answer={answer}
                question={question}
                project={project}
              />
              <View style={styles.footer}>
                <AppText variant="small" weight="regular" color={colors.textSecondary}>
                  {t('common.disclaimer')}
                </AppText>
              </View>
            </>
          )}
        </QueryView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
