import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DetailScreen, DetailScrollView } from '../../../components/DetailScreen';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { colors, radii, spacing, tones } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useServices } from '../../../contexts/ServicesContext';
import { selectDocumentsTab } from '../../../store/documentsPaneSlice';
import { formatFileSize } from '../../../utils/formatting';
import { measureStorage } from '../storageUsage';

const KINDS = [
  { name: 'content', icon: 'library', color: colors.accent },
  { name: 'importedFiles', icon: 'document', color: colors.star },
  { name: 'importedText', icon: 'text', color: tones.info.bar },
  { name: 'work', icon: 'briefcase', color: colors.save },
];

function StorageBreakdown({ usage }) {
  const { t } = useTranslation();
  const { openTab } = usePaneNavigation();
  const dispatch = useDispatch();
  const totalBytes = KINDS.reduce((byteCount, kind) => byteCount + usage[kind.name], 0);

  function openLibrary() {
    dispatch(selectDocumentsTab('library'));
    openTab('Documents');
  }

  return (
    <DetailScrollView>
      <View>
        <AppText variant="display" isNumeric>
          {formatFileSize(totalBytes)}
        </AppText>
        <AppText color={colors.textSecondary}>{t('settings.storage.total')}</AppText>
        <View style={styles.bar}>
          {KINDS.filter((kind) => usage[kind.name] > 0).map(({ name, color }) => (
            <View key={name} style={[styles.segment, { flexGrow: usage[name], backgroundColor: color }]} />
          ))}
        </View>
      </View>
      <Card>
        {KINDS.map(({ name, icon, color }, index) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`settings.storage.${name}.title`)}
            subtitle={t(`settings.storage.${name}.message`)}
            trailing={<AppText isNumeric>{formatFileSize(usage[name])}</AppText>}
            isLast={index === KINDS.length - 1}
          />
        ))}
      </Card>
      <ButtonRow>
        <Button icon="documents-outline" label={t('settings.storage.manageImports')} onPress={openLibrary} />
      </ButtonRow>
    </DetailScrollView>
  );
}

export function StorageScreen() {
  const { t } = useTranslation();
  const { database, fileStore } = useServices();
  const usageQuery = useQuery({
    queryKey: ['storageUsage'],
    queryFn: () => measureStorage(database, fileStore),
  });
  return (
    <DetailScreen title={t('settings.links.Storage')}>
      <QueryView query={usageQuery}>{(usage) => <StorageBreakdown usage={usage} />}</QueryView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 14,
    flexDirection: 'row',
    gap: 2,
    marginTop: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.badge,
  },
  segment: { minWidth: spacing.xs },
});
