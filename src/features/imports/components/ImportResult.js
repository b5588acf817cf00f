import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DetailScrollView } from '../../../components/DetailScreen';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { SourceLine } from '../../../components/SourceLine';
import { spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { getVersionDetails } from '../../../database/passageQueries';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatVersionSource } from '../../../utils/citations';
import { formatFileSize } from '../../../utils/formatting';

function describeTextProblem(t, { needsPassword, isTextIndexed, textlessPageCount }) {
  if (needsPassword) return t('imports.needsPassword');
  if (!isTextIndexed) return t('imports.isScanned');
  return textlessPageCount > 0 ? t('imports.textlessPages', { count: textlessPageCount }) : null;
}

/** `result` is that of importPdf. */
export function ImportResult({ result, onImportAnother }) {
  const formatter = useFormatter();
  const { t, localize } = formatter;
  const { replaceScreen } = usePaneNavigation();
  const { versionId, pageCount, isTextIndexed } = result;
  const query = useDatabaseQuery(getVersionDetails, [versionId]);
  const textProblem = describeTextProblem(t, result);
  return (
    <QueryView query={query}>
      {(version) => (
        <DetailScrollView style={styles.content}>
          <Banner
            tone="success"
            message={t(isTextIndexed ? 'imports.importedAndIndexed' : 'imports.imported')}
          />
          <Card>
            <ListRow isLast icon="document-text-outline" title={localize(version.title)}>
              <SourceLine parts={[formatVersionSource(formatter, version)]} />
              <SourceLine
                parts={[
                  pageCount > 0 && t('documents.pageCount', { count: pageCount }),
                  formatFileSize(version.fileSize),
                ]}
              />
            </ListRow>
          </Card>
          {textProblem && <Banner message={textProblem} />}
          <ButtonRow>
            <Button
              variant="primary"
              icon="book-outline"
              label={t('common.open')}
              onPress={() => replaceScreen('Reader', { versionId })}
            />
            <Button icon="add" label={t('imports.importAnother')} onPress={onImportAnother} />
          </ButtonRow>
        </DetailScrollView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
