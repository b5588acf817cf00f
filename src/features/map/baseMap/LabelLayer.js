import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { mapColors } from '../../../constants/mapColors';
import { colors, fonts } from '../../../constants/theme';
import { MAX_LABEL_WIDTH } from './labelLayout';

/** `labels` is the result of layOutLabels. They keep their size, which the layout depends on. */
export function LabelLayer({ labels }) {
  return (
    <View aria-hidden style={styles.layer}>
      {labels.map(({ id, kind, text, box }) => (
        <AppText
          key={id}
          variant="small"
          numberOfLines={1}
          allowFontScaling={false}
          style={[
            styles.label,
            styles[kind],
            { left: box.left + (box.width - MAX_LABEL_WIDTH) / 2, top: box.top },
          ]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute', width: MAX_LABEL_WIDTH, textAlign: 'center', color: colors.textSecondary },
  region: { fontFamily: fonts.semibold, fontSize: 11, letterSpacing: 1.2, textTransform: 'uppercase' },
  water: { fontFamily: fonts.regular, letterSpacing: 0.5, color: mapColors.waterLabel },
  locality: { fontFamily: fonts.regular, fontSize: 11 },
  pin: { fontFamily: fonts.semibold, color: colors.text },
});
