import { Text } from 'react-native';
import { colors, fonts, typography } from '../constants/theme';

const MAX_FONT_SCALE = 2;
const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

/** `variant` is a key of `typography`, and `weight` a key of `fonts`. */
export function AppText({
  variant = 'body',
  weight,
  color = colors.text,
  isNumeric = false,
  style,
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color },
        weight && { fontFamily: fonts[weight] },
        isNumeric && TABULAR_FIGURES,
        style,
      ]}
    />
  );
}
