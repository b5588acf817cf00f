import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { colors, spacing } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';

// Indexing follows the last page.
const READING_SHARE = 0.9;

function describeProgress(t, { readPageCount, pageCount }) {
  if (pageCount === 0) return t('imports.opening');
  return readPageCount < pageCount
    ? t('imports.readingPage', { page: readPageCount + 1, pageCount })
    : t('imports.indexing');
}

export function ImportProgress({ fileName, progress, onCancel }) {
  const { t } = useTranslation();
  const { Host } = useServices().pdfTextExtractor;
  const fraction = progress.pageCount > 0 ? progress.readPageCount / progress.pageCount : 0;
  return (
    <>
      <EmptyState icon="document-text-outline" title={t('imports.importing')} message={fileName}>
        <View style={styles.progress}>
          <ProgressBar
            progress={fraction * READING_SHARE}
            label={t('imports.importing')}
            style={styles.bar}
          />
          <AppText variant="caption" isNumeric color={colors.textSecondary}>
            {describeProgress(t, progress)}
          </AppText>
          <Button label={t('common.cancel')} onPress={onCancel} />
        </View>
      </EmptyState>
      {/* An inactive tab is detached from the window, which would suspend the extractor's WebView. */}
      <Portal>
        <Host />
      </Portal>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { width: 280, alignItems: 'center', gap: spacing.md },
  bar: { alignSelf: 'stretch' },
});
