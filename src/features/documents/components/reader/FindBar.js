import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { DebouncedSearchField } from '../../../../components/DebouncedSearchField';
import { IconButton } from '../../../../components/IconButton';
import { colors, spacing } from '../../../../constants/theme';
import { useBackHandler } from '../../../../hooks/useBackHandler';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { getErrorMessage } from '../../../../utils/AppError';
import { findInVersion } from '../../reader/readerRepository';

/**
 * Finds text in one version, starting at `startPosition`. `onMatch(position, highlightTerms)` reports the
 * current passage, whose position is undefined where nothing matches.
 */
export function FindBar({ versionId, initialText = '', startPosition, onMatch, onClose }) {
  const { t } = useTranslation();
  const [queryText, setQueryText] = useState(initialText);
  const { data: result, error } = useDatabaseQuery(findInVersion, [versionId, queryText], {
    keepsPreviousData: true,
  });
  const [fromPosition, setFromPosition] = useState(startPosition);
  const positions = result?.positions ?? [];
  const matchIndex = Math.max(
    0,
    positions.findIndex((position) => position >= fromPosition),
  );
  const matchPosition = positions[matchIndex];
  useBackHandler(true, onClose);

  const reportMatch = useEffectEvent(onMatch);
  useEffect(() => {
    if (result) reportMatch(matchPosition, result.highlightTerms);
  }, [matchPosition, result]);

  function stepMatch(step) {
    if (positions.length > 0) setFromPosition(positions.at((matchIndex + step) % positions.length));
  }

  function formatStatus() {
    if (error) return getErrorMessage(t, error);
    if (positions.length === 0) return t('documents.reader.noMatches');
    return t('documents.reader.matchCount', { number: matchIndex + 1, total: positions.length });
  }

  return (
    <View style={styles.bar}>
      <View style={styles.controls}>
        <DebouncedSearchField
          autoFocus={initialText === ''}
          placeholder={t('documents.reader.find')}
          value={queryText}
          onChangeText={setQueryText}
          onSubmitEditing={() => stepMatch(1)}
          style={styles.field}
        />
        <IconButton
          icon="chevron-up"
          label={t('documents.reader.previousMatch')}
          isDisabled={positions.length < 2}
          onPress={() => stepMatch(-1)}
        />
        <IconButton
          icon="chevron-down"
          label={t('documents.reader.nextMatch')}
          isDisabled={positions.length < 2}
          onPress={() => stepMatch(1)}
        />
        <Button variant="link" label={t('common.done')} onPress={onClose} />
      </View>
      {queryText.trim() !== '' && (result || error) && (
        <AppText isNumeric aria-live="polite" variant="caption" color={colors.textSecondary}>
          {formatStatus()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.footer,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1, marginRight: spacing.xs },
});
