import { StyleSheet } from 'react-native';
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
      <ButtonRow>
        <AppText weight="semibold" style={styles.title}>
          {formatVersion(formatter, version)}
        </AppText>
        {!version.isNewest && <Badge tone="warning" label={t('documents.olderVersion')} />}
        {!version.isTextIndexed && <Badge tone="warning" label={t('documents.noText')} />}
      </ButtonRow>
      <AppText variant="caption" color={colors.textSecondary} style={styles.details}>
        {formatVersionDetails(formatter, version)}
      </AppText>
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
        {version.origin === 'imported' && (
          <IconButton
            icon="pricetags-outline"
            label={t('documents.editTags')}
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
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  details: { marginTop: -spacing.xs },
});
