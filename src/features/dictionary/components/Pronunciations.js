import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { colors, sizes, spacing } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { useSpeech } from '../hooks/useSpeech';

// A longer headword would wrap onto several lines in a third of the width.
const MAX_COLUMN_LETTER_COUNT = 13;
const MAX_COLUMN_HEADWORD_LENGTH = 24;

const ENGLISH_ACCENTS = { 'en-GB': 'british', 'en-US': 'american' };

function SpeakerButton({ language, isAvailable, isPlaying, onPress }) {
  const { t } = useTranslation();
  const idleIcon = isAvailable ? 'volume-high' : 'volume-mute';
  return (
    <IconButton
      icon={isPlaying ? 'stop' : idleIcon}
      size={20}
      color={isPlaying ? colors.textOnDark : colors.accent}
      label={t(isPlaying ? 'dictionary.stopSpeech' : 'dictionary.playSpeech', {
        language: t(`dictionary.spokenLanguages.${language}`),
      })}
      isDisabled={!isAvailable}
      onPress={onPress}
      style={[styles.speaker, isPlaying && styles.playingSpeaker, !isAvailable && styles.disabledSpeaker]}
    />
  );
}

function fitsColumn(headword) {
  return (
    headword.length <= MAX_COLUMN_HEADWORD_LENGTH &&
    headword.split(' ').every((word) => word.length <= MAX_COLUMN_LETTER_COUNT)
  );
}

/** The headword in English, Cantonese and Mandarin, each with its reading and a speaker button. */
export function Pronunciations({ term }) {
  const { t } = useTranslation();
  const { voices, playingLanguage, toggleSpeech } = useSpeech();
  const hasColumns = useLayout().isDetailWide && fitsColumn(term.en);
  const accent = ENGLISH_ACCENTS[voices?.english?.languageTag];
  const pronunciations = [
    { language: 'english', text: term.en, reading: accent && t(`dictionary.accents.${accent}`) },
    { language: 'cantonese', text: term.zhHant, reading: term.jyutping },
    { language: 'mandarin', text: term.zhHans, reading: term.pinyin },
  ];
  const getLanguageName = ({ language }) => t(`dictionary.spokenLanguages.${language}`);
  const missingNames = pronunciations
    .filter(({ language }) => voices?.[language] === null)
    .map(getLanguageName);

  function renderPronunciation(pronunciation, index) {
    const { language, text, reading } = pronunciation;
    const Container = hasColumns ? Card : View;
    return (
      <Container
        key={language}
        style={[styles.item, hasColumns ? styles.column : index > 0 && styles.dividedRow]}
      >
        <View style={[styles.texts, hasColumns && styles.columnTexts]}>
          <AppText variant="caption" color={colors.textMuted}>
            {getLanguageName(pronunciation)}
          </AppText>
          <View style={!hasColumns && styles.inlineReading}>
            <AppText variant="heading" style={styles.text}>
              {text}
            </AppText>
            {reading && (
              <AppText selectable variant="caption" color={colors.textSecondary} style={styles.text}>
                {reading}
              </AppText>
            )}
          </View>
        </View>
        <SpeakerButton
          language={language}
          isAvailable={Boolean(voices?.[language])}
          isPlaying={playingLanguage === language}
          onPress={() => void toggleSpeech(language, text)}
        />
      </Container>
    );
  }

  const Group = hasColumns ? View : Card;
  return (
    <View style={styles.container}>
      <Group style={hasColumns && styles.columns}>{pronunciations.map(renderPronunciation)}</Group>
      {missingNames.length > 0 && (
        <Banner
          tone="neutral"
          icon="volume-mute-outline"
          message={t('dictionary.voiceMissing', { languages: missingNames.join(t('common.listSeparator')) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.md },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  column: { flex: 1, paddingVertical: spacing.md },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  texts: { flex: 1 },
  columnTexts: { alignSelf: 'flex-start' },
  inlineReading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  text: { flexShrink: 1 },
  speaker: { borderRadius: sizes.touchTarget / 2, backgroundColor: colors.selected },
  playingSpeaker: { backgroundColor: colors.accent },
  disabledSpeaker: { backgroundColor: colors.tableHeader },
});
