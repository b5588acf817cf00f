import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { colors, spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatVersion } from '../../../utils/citations';
import { formatVersionDetails } from '../documentDescriptions';

/** `onOpenDialog(name)` asks for the "pin", "edit" or "delete" dialog of this version. */
export function VersionCard({ version, canDelete, onOpenDialog }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { openScreen } = usePaneNavigation();
  return (
    <Card isPadded>
      <View style={styles.header}>
        <View style={styles.summary}>
          <ButtonRow>
            <AppText weight="semibold" style={styles.title}>
              {formatVersion(formatter, version)}
            </AppText>
            {!version.isNewest && <Badge tone="warning" label={t('documents.olderVersion')} />}
            {!version.isTextIndexed && <Badge tone="warning" label={t('documents.noText')} />}
          </ButtonRow>
          <AppText variant="caption" color={colors.textSecondary}>
            {formatVersionDetails(formatter, version)}
          </AppText>
        </View>
        {version.origin === 'imported' && (
          <IconButton
            icon="create-outline"
            label={t('imports.editDetails')}
            onPress={() => onOpenDialog('edit')}
          />
        )}
        {canDelete && (
          <IconButton
            icon="trash-outline"
            color={colors.delete}
            label={t('documents.deleteVersion')}
            onPress={() => onOpenDialog('delete')}
          />
        )}
      </View>
      <ButtonRow>
        <Button
          icon="reader-outline"
          label={t('documents.read')}
          onPress={() => openScreen('Reader', { versionId: version.id })}
        />
        <Button
          icon="briefcase-outline"
          label={t('documents.addToProject')}
          onPress={() => onOpenDialog('pin')}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: { flex: 1, gap: spacing.xs },
  title: { flexShrink: 1 },
});
