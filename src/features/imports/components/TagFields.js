import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip, ChipGroup } from '../../../components/Chip';
import { FormField } from '../../../components/FormField';
import { MAX_LABEL_LENGTH } from '../../../constants/limits';
import { colors, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { DOCUMENT_TYPES } from '../importSchemas';
import { suggestInstitutions } from '../institutionNames';

const ERROR_VALUES = { limit: MAX_LABEL_LENGTH };

function InstitutionField({ control, usedInstitutions }) {
  const { t, formatInstitution } = useFormatter();
  const { field } = useController({ control, name: 'institution' });
  const suggestions = suggestInstitutions(field.value, usedInstitutions)
    .map(formatInstitution)
    .filter((name) => name !== field.value);
  return (
    <View style={styles.field}>
      <FormField
        control={control}
        name="institution"
        label={t('imports.institution')}
        placeholder={t('imports.institutionPlaceholder')}
        errorValues={ERROR_VALUES}
      />
      <ChipGroup>
        {suggestions.map((name) => (
          <Chip key={name} label={name} onPress={() => field.onChange(name)} />
        ))}
      </ChipGroup>
    </View>
  );
}

function DocumentTypeField({ control }) {
  const { t } = useFormatter();
  const { field } = useController({ control, name: 'docType' });
  return (
    <View role="radiogroup" aria-label={t('imports.documentType')}>
      <AppText variant="caption" weight="medium" color={colors.textSecondary}>
        {t('imports.documentType')}
      </AppText>
      <ChipGroup>
        {DOCUMENT_TYPES.map((docType) => (
          <Chip
            key={docType}
            role="radio"
            aria-checked={docType === field.value}
            icon={docType === field.value ? 'checkmark' : undefined}
            label={t(`documents.types.${docType}`)}
            isSelected={docType === field.value}
            onPress={() => field.onChange(docType)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

/** The fields of documentTagsSchema. */
export function DocumentTagFields({ control, usedInstitutions = [] }) {
  const { t } = useFormatter();
  return (
    <>
      <FormField control={control} name="title" label={t('imports.title')} errorValues={ERROR_VALUES} />
      <InstitutionField control={control} usedInstitutions={usedInstitutions} />
      <DocumentTypeField control={control} />
    </>
  );
}

/** The fields of versionTagsSchema. */
export function VersionTagFields({ control }) {
  const { t } = useFormatter();
  return (
    <View style={styles.row}>
      <FormField
        control={control}
        name="versionLabel"
        label={t('imports.versionLabel')}
        hint={t('imports.versionLabelHint')}
        autoCapitalize="none"
        errorValues={ERROR_VALUES}
        style={styles.rowField}
      />
      <FormField
        control={control}
        name="issued"
        label={t('imports.issued')}
        placeholder={t('imports.issuedPlaceholder')}
        hint={t('imports.issuedHint')}
        keyboardType="numbers-and-punctuation"
        style={styles.rowField}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  rowField: { flexGrow: 1, flexBasis: 220 },
});
