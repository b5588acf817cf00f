import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DetailScrollView } from '../../../components/DetailScreen';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { OptionDialog } from '../../../components/OptionDialog';
import { ProgressBar } from '../../../components/ProgressBar';
import { Section } from '../../../components/Section';
import { colors, spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatDocumentName, formatVersion } from '../../../utils/citations';
import { uniqueBy } from '../../../utils/collections';
import { joinDetails } from '../../../utils/formatting';
import { findComparisonObstacle } from '../compareVersions';
import { SIDES } from '../comparisonFormatting';
import { chooseDefaultVersions } from '../defaultSelection';

function createDocumentOption(formatter, version) {
  return {
    value: version.documentId,
    label: formatDocumentName(formatter, version),
    description: formatter.formatInstitution(version.institution),
  };
}

function createVersionOption(formatter, version) {
  const { t } = formatter;
  const textDescription = version.isTextIndexed
    ? t(`common.languages.${version.language}`)
    : t('comparisons.noText');
  return {
    value: version.id,
    label: formatVersion(formatter, version),
    description: joinDetails([textDescription, version.isPinned && t('comparisons.inProject')]),
  };
}

function SelectionField({ title, icon, options, value, isDisabled, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, description } = options.find((option) => option.value === value);
  return (
    <Section title={title}>
      <Card>
        <ListRow
          isLast
          icon={icon}
          title={label}
          subtitle={description}
          aria-label={joinDetails([title, label])}
          disabled={isDisabled}
          trailing={<Icon name="chevron-down" size={16} color={colors.textMuted} />}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isOpen && (
        <OptionDialog
          title={title}
          icon={icon}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Section>
  );
}

/** `selection` is `{left, right}`, two of `versions`; `run` is the result of useComparisonRun. */
export function VersionSelectionForm({ versions, selection, onChange, run }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const listVersionsOf = (documentId) => versions.filter((version) => version.documentId === documentId);
  const { documentId } = selection.right;
  const obstacle = findComparisonObstacle(selection.left, selection.right);

  // Choosing the version that the other side has swaps the two.
  function selectVersion(side, versionId) {
    const otherSide = side === 'left' ? 'right' : 'left';
    const version = versions.find(({ id }) => id === versionId);
    onChange({
      [side]: version,
      [otherSide]: selection[otherSide].id === versionId ? selection[side] : selection[otherSide],
    });
  }

  return (
    <DetailScrollView>
      <SelectionField
        title={t('comparisons.document')}
        icon="document-text-outline"
        options={uniqueBy(versions, (version) => version.documentId).map((version) =>
          createDocumentOption(formatter, version),
        )}
        value={documentId}
        isDisabled={run.isRunning}
        onSelect={(newDocumentId) => onChange(chooseDefaultVersions(listVersionsOf(newDocumentId)))}
      />
      {SIDES.map((side) => (
        <SelectionField
          key={side}
          title={t(`comparisons.sides.${side}`)}
          icon={side === 'left' ? 'time-outline' : 'checkmark-circle-outline'}
          options={listVersionsOf(documentId).map((version) => createVersionOption(formatter, version))}
          value={selection[side].id}
          isDisabled={run.isRunning}
          onSelect={(versionId) => selectVersion(side, versionId)}
        />
      ))}
      {obstacle && <Banner message={t(`comparisons.errors.${obstacle}`)} />}
      {run.isRunning ? (
        <View style={styles.progress}>
          <AppText weight="medium">{t('comparisons.comparing')}</AppText>
          <ProgressBar progress={run.progress} label={t('comparisons.comparing')} />
          <Button label={t('common.cancel')} onPress={run.cancelComparison} />
        </View>
      ) : (
        <Button
          variant="primary"
          icon="git-compare-outline"
          label={t('comparisons.compare')}
          isDisabled={Boolean(obstacle)}
          onPress={() => run.startComparison(selection)}
        />
      )}
    </DetailScrollView>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.md } });
