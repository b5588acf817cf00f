import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import { colors, spacing } from '../../../../constants/theme';
import { usePaneNavigation } from '../../../../contexts/PaneContext';
import { usePositionSaving, useSavedPosition } from '../../hooks/useReaderPosition';
import { PdfPane } from './PdfPane';
import { ReaderFrame } from './ReaderFrame';

/** The reader of a scanned or password-protected file. It has no passages, so its position is a page index. */
export function PdfOnlyReader({ version, versions, params }) {
  const { t } = useTranslation();
  const { replaceScreen } = usePaneNavigation();
  const savedPosition = useSavedPosition(version.id);
  const [page, setPage] = useState(params.page ?? savedPosition + 1);
  usePositionSaving(version.id, page - 1);
  return (
    <ReaderFrame
      version={version}
      versions={versions}
      page={page}
      onOpenVersion={(versionId) => replaceScreen('Reader', { versionId })}
    >
      <View style={styles.notice}>
        <Badge tone="warning" icon="eye-off-outline" label={t('documents.noText')} />
        <AppText variant="caption" color={colors.textSecondary}>
          {t('documents.reader.noTextMessage')}
        </AppText>
      </View>
      <View style={styles.fill}>
        <PdfPane filePath={version.filePath} page={page} onPageChange={(newPage) => setPage(newPage)} />
      </View>
    </ReaderFrame>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
});
