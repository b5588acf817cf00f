import { StyleSheet, Text } from 'react-native';
import { colors } from '../constants/theme';
import { AppText } from './AppText';

/** `highlights` are ordered, disjoint ranges of `text`, as findHighlights returns them. */
export function HighlightedText({ text, highlights = [], ...props }) {
  const segments = highlights.flatMap(({ start, end }, index) => [
    text.slice(highlights[index - 1]?.end ?? 0, start),
    <Text key={start} style={styles.highlight}>
      {text.slice(start, end)}
    </Text>,
  ]);
  return (
    <AppText {...props}>
      {segments}
      {text.slice(highlights.at(-1)?.end ?? 0)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  highlight: { backgroundColor: colors.highlight, color: colors.text },
});
