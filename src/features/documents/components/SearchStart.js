import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { spacing } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { KeyLegislation } from './KeyLegislation';
import { RecentVersions } from './RecentVersions';

const EXAMPLE_ICONS = { words: 'search-outline', phrase: 'chatbox-outline', reference: 'locate-outline' };

/** What the Search tab shows before anything is typed. A wide layout lists the documents in its overview. */
export function SearchStart({ onSearch }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const names = Object.keys(EXAMPLE_ICONS);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {!isWide && <RecentVersions />}
      <Section title={t('documents.search.examplesTitle')}>
        <Card>
          {names.map((name) => (
            <ListRow
              key={name}
              icon={EXAMPLE_ICONS[name]}
              title={t(`documents.search.examples.${name}`)}
              subtitle={t(`documents.search.exampleHints.${name}`)}
              isLast={name === names.at(-1)}
              onPress={() => onSearch(t(`documents.search.examples.${name}`))}
            />
          ))}
        </Card>
      </Section>
      {!isWide && <KeyLegislation />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
});
