import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { colors, fonts } from '../constants/theme';
import { Icon } from './Icon';

export const paperTheme = {
  ...MD3LightTheme,
  roundness: 2,
  fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    surface: colors.surface,
    onSurface: colors.text,
    inverseOnSurface: colors.textOnDark,
    inversePrimary: colors.accentBorder,
    error: colors.delete,
  },
};

export const paperSettings = { icon: (props) => <Icon {...props} /> };
