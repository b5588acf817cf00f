import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { QueryView } from '../../../../components/QueryView';
import { colors } from '../../../../constants/theme';
import { useServices } from '../../../../contexts/ServicesContext';

/** Shows an imported file. `page` only opens it: feeding each page change back would interrupt scrolling. */
export function PdfPane({ filePath, page, onPageChange }) {
  const { t } = useTranslation();
  const { PdfView, fileStore } = useServices();
  const [initialPage] = useState(page);
  const [hasFailed, setHasFailed] = useState(false);
  const uriQuery = useQuery({
    queryKey: ['fileUri', filePath],
    queryFn: () => fileStore.getUri(filePath),
    staleTime: 'static',
  });

  if (hasFailed) {
    return (
      <View style={styles.pane}>
        <EmptyState
          isError
          icon="document-outline"
          title={t('documents.reader.pdfFailed')}
          message={t('documents.reader.pdfFailedMessage')}
        >
          <Button icon="refresh-outline" label={t('common.retry')} onPress={() => setHasFailed(false)} />
        </EmptyState>
      </View>
    );
  }
  return (
    <View style={styles.pane}>
      <QueryView query={uriQuery}>
        {(uri) => (
          <PdfView
            uri={uri}
            page={initialPage}
            onPageChange={onPageChange}
            onError={() => setHasFailed(true)}
          />
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', inset: 0, backgroundColor: colors.tableHeader },
});
