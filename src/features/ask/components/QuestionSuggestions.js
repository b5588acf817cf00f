import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { colors, spacing } from '../../../constants/theme';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { clearRecentItems } from '../../../store/historySlice';

const EXAMPLE_NAMES = ['guardRails', 'payment', 'firstAid', 'occupation'];
const SHOWN_RECENT_QUESTION_COUNT = 6;

function QuestionList({ questions, icon, iconColor, onAsk }) {
  return (
    <Card>
      {questions.map((question, index) => (
        <ListRow
          key={question}
          aria-label={question}
          icon={icon}
          iconColor={iconColor}
          isLast={index === questions.length - 1}
          onPress={() => onAsk(question)}
        >
          <AppText numberOfLines={3}>{question}</AppText>
        </ListRow>
      ))}
    </Card>
  );
}

/** What the tab shows before a question is asked. */
export function QuestionSuggestions({ onAsk }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useShowSnackbar();
  const recentQuestions = useSelector((state) => state.history.questions);

  function clearRecentQuestions() {
    dispatch(clearRecentItems('questions'));
    showSnackbar(t('ask.recentCleared'));
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {recentQuestions.length > 0 && (
        <Section
          title={t('ask.recent')}
          style={styles.recentSection}
          action={
            <Button
              variant="link"
              label={t('common.clear')}
              aria-label={t('ask.clearRecent')}
              onPress={clearRecentQuestions}
            />
          }
        >
          <QuestionList
            questions={recentQuestions.slice(0, SHOWN_RECENT_QUESTION_COUNT)}
            icon="time-outline"
            iconColor={colors.textMuted}
            onAsk={onAsk}
          />
        </Section>
      )}
      <Section title={t('ask.examplesTitle')} style={styles.exampleSection}>
        <QuestionList
          questions={EXAMPLE_NAMES.map((name) => t(`ask.examples.${name}`))}
          icon="chatbubble-ellipses-outline"
          onAsk={onAsk}
        />
      </Section>
      <View style={styles.note}>
        <Icon name="lock-closed-outline" size={16} color={colors.textMuted} style={styles.noteIcon} />
        <AppText variant="caption" color={colors.textSecondary} style={styles.noteText}>
          {t('ask.privacyNote')}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  recentSection: { gap: 0 },
  exampleSection: { marginTop: spacing.sm },
  note: { flexDirection: 'row', gap: spacing.sm },
  noteIcon: { marginTop: 2 },
  noteText: { flex: 1 },
});
