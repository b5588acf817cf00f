import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { DetailScreen } from '../../../../components/DetailScreen';
import { FavouriteStar } from '../../../../components/FavouriteStar';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { OptionDialog } from '../../../../components/OptionDialog';
import { SourceFooter } from '../../../../components/SourceLine';
import { Touchable } from '../../../../components/Touchable';
import { colors, sizes, spacing } from '../../../../constants/theme';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useLayout } from '../../../../hooks/useLayout';
import { formatDocumentReference, formatVersion } from '../../../../utils/citations';
import { joinDetails } from '../../../../utils/formatting';
import { PinVersionDialog } from '../../../projects/components/AddToProjectDialogs';
import { canCompareVersions, formatVersionDetails, selectTranslation } from '../../documentDescriptions';
import { ReaderOptionsDialog } from './ReaderOptionsDialog';

function VersionButton({ version, prefix, isCompact = false, style, onPress }) {
  const formatter = useFormatter();
  const versionText = formatVersion(formatter, version);
  const compactText = joinDetails([
    version.versionLabel,
    formatter.formatDate(version.issued ?? version.importedAt),
  ]);
  return (
    <Touchable
      aria-label={formatter.t('documents.reader.switchVersion', { version: versionText })}
      onPress={onPress}
      style={[styles.versionButton, style]}
    >
      <AppText
        variant="caption"
        weight="medium"
        color={colors.accent}
        numberOfLines={1}
        style={styles.versionText}
      >
        {Boolean(prefix) && <AppText variant="caption" color={colors.textMuted}>{`${prefix} · `}</AppText>}
        {isCompact ? compactText : versionText}
      </AppText>
      <Icon name="chevron-down" size={14} color={colors.accent} />
    </Touchable>
  );
}

function VersionDialog({ version, versions, onSelect, onClose }) {
  const formatter = useFormatter();
  const options = versions.map((option) => ({
    value: option.id,
    label: formatVersion(formatter, option),
    description: joinDetails([
      formatVersionDetails(formatter, option),
      !option.isNewest && formatter.t('documents.olderVersion'),
    ]),
  }));
  return (
    <OptionDialog
      title={formatter.t('documents.versions')}
      icon="layers-outline"
      options={options}
      value={version.id}
      onSelect={(versionId) => versionId !== version.id && onSelect(versionId)}
      onClose={onClose}
    />
  );
}

/**
 * The reader's header, version controls and footer. `tools` are the buttons of the view inside it; in a
 * narrow pane they have a line of their own, which leaves the header to the title.
 */
export function ReaderFrame({ version, versions, page, tools, onOpenVersion, children }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { isDetailWide } = useLayout();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const reference = formatDocumentReference(formatter, version);
  const translation = selectTranslation(
    versions.filter((option) => option.isTextIndexed),
    version,
  );
  const newestVersion = versions.find((option) => option.isNewest && option.language === version.language);
  const versionButtonProps = { version, prefix: reference, onPress: () => setDialogName('versions') };

  const allTools = (
    <>
      {tools}
      {version.isTextIndexed && translation && (
        <IconButton
          icon="language-outline"
          label={t('documents.reader.readIn', { language: t(`common.languages.${translation.language}`) })}
          onPress={() => onOpenVersion(translation.id)}
        />
      )}
    </>
  );
  const sourceParts = [
    formatter.formatInstitution(version.institution),
    isDetailWide && formatter.formatDate(version.issued ?? version.importedAt),
    version.pageCount > 0 && t('documents.reader.pageOf', { page, total: version.pageCount }),
  ];

  return (
    <DetailScreen
      title={formatter.localize(version.title)}
      subtitle={isDetailWide ? <VersionButton {...versionButtonProps} style={styles.subtitleButton} /> : null}
      hasDivider={isDetailWide}
      actions={
        <>
          {isDetailWide && allTools}
          <FavouriteStar itemType="document" itemId={version.documentId} />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('documents.reader.options')}
            onPress={() => setDialogName('options')}
          />
        </>
      }
      footer={<SourceFooter parts={sourceParts} officialUrl={version.officialUrl} />}
    >
      {!isDetailWide && (
        <View style={styles.toolbar}>
          <VersionButton {...versionButtonProps} isCompact style={styles.toolbarButton} />
          {allTools}
        </View>
      )}
      {!version.isNewest && (
        <Banner
          icon="time-outline"
          message={t('documents.reader.olderVersionNotice')}
          action={
            <Button
              variant="link"
              label={t('documents.reader.openNewest')}
              onPress={() => onOpenVersion(newestVersion.id)}
            />
          }
          style={styles.banner}
        />
      )}
      {children}
      {dialogName === 'versions' && (
        <VersionDialog version={version} versions={versions} onSelect={onOpenVersion} onClose={closeDialog} />
      )}
      {dialogName === 'options' && (
        <ReaderOptionsDialog
          version={version}
          canCompare={canCompareVersions(versions)}
          onAddToProject={() => setDialogName('pin')}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'pin' && <PinVersionDialog versionId={version.id} onClose={closeDialog} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  versionButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  versionText: { flexShrink: 1 },
  subtitleButton: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -spacing.md },
  toolbarButton: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    marginTop: -spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  banner: { borderRadius: 0 },
});
