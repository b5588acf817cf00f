import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { EXPORT_FORMATS } from '../exportProject';

const FORMAT_ICONS = { pdf: 'document-text-outline', xlsx: 'grid-outline', docx: 'create-outline' };

export function FormatPicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Section title={t('exports.format')}>
      <View role="radiogroup" style={styles.tiles}>
        {EXPORT_FORMATS.map((format) => {
          const isChecked = format === value;
          const label = t(`exports.formats.${format}`);
          return (
            <Touchable
              key={format}
              role="radio"
              aria-label={label}
              aria-checked={isChecked}
              onPress={() => onChange(format)}
              style={[styles.tile, isChecked && styles.checkedTile]}
            >
              <Icon
                name={FORMAT_ICONS[format]}
                size={24}
                color={isChecked ? colors.accent : colors.textSecondary}
              />
              <AppText
                variant="caption"
                weight="semibold"
                color={isChecked ? colors.accent : colors.text}
                style={styles.label}
              >
                {label}
              </AppText>
              {isChecked && (
                <Icon name="checkmark-circle" size={18} color={colors.accent} style={styles.checkmark} />
              )}
            </Touchable>
          );
        })}
      </View>
      <AppText variant="caption" color={colors.textSecondary}>
        {t(`exports.formatHints.${value}`)}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    // Three to a row, unless large text needs more width.
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  checkedTile: { borderColor: colors.accent, backgroundColor: colors.selected },
  label: { textAlign: 'center' },
  checkmark: { position: 'absolute', top: 6, right: 6 },
});
