import { Text } from 'react-native';
import { seriesStyles } from '../../../constants/statisticsColors';

/** The colour and shape of the series at `index` of a chart. It can be nested in text. */
export function SeriesMarker({ index }) {
  const { color, glyph } = seriesStyles[index];
  return (
    <Text aria-hidden style={{ color }}>
      {glyph}
    </Text>
  );
}
