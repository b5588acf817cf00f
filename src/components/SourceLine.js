import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';
import { useOfficialLink } from '../hooks/useOfficialLink';
import { joinDetails } from '../utils/formatting';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Keeps "Cap. 59I", "Page 14" and "28 Apr" on one line, and a separator off the start of one.
const UNBREAKABLE_SPACE_PATTERN = /(?<=[A-Za-z.]) (?=\d)|(?<=\b\d{1,2}) (?=[A-Z])| (?=·)/g;

/** Source name, version and date. `parts` are formatted texts; empty ones are skipped. */
export function SourceLine({ parts, ...props }) {
  return (
    <AppText variant="caption" color={colors.textSecondary} {...props}>
      {joinDetails(parts).replace(UNBREAKABLE_SPACE_PATTERN, '\u00a0')}
    </AppText>
  );
}

/** The source line at the foot of a detail screen. `onPress` opens details about the source. */
export function SourceFooter({ parts, officialUrl, onPress }) {
  const { t } = useTranslation();
  const { detailPadding, isDetailWide } = useLayout();
  const openOfficialLink = useOfficialLink();
  const Source = onPress ? Touchable : View;
  return (
    <View style={[styles.footer, { paddingHorizontal: detailPadding }]}>
      <Source onPress={onPress} style={styles.source}>
        <Icon name="information-circle-outline" size={16} color={colors.textMuted} />
        <SourceLine parts={parts} style={styles.sourceText} />
      </Source>
      {Boolean(officialUrl) && (
        <Touchable
          role="link"
          aria-label={t('common.officialSource')}
          onPress={() => openOfficialLink(officialUrl)}
          style={styles.link}
        >
          {isDetailWide && (
            <AppText variant="caption" weight="medium" color={colors.accent}>
              {t('common.officialSource')}
            </AppText>
          )}
          <Icon name="open-outline" size={isDetailWide ? 16 : 20} color={colors.accent} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.footer,
  },
  source: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  sourceText: { flex: 1, paddingVertical: spacing.xs },
  link: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
});
