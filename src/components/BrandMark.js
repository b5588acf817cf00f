import Svg, { Path } from 'react-native-svg';
import { colors } from '../constants/theme';

/** The plumb bob, for a navy background. */
export function BrandMark({ height = 44 }) {
  return (
    <Svg width={(height * 24) / 40} height={height} viewBox="0 0 24 40">
      <Path d="M2 1.5H22M12 1.5V16" stroke={colors.textOnDark} strokeWidth={2} strokeLinecap="round" />
      <Path d="M12 15H7.5L4 22L12 39Z" fill={colors.accent} />
      <Path d="M12 15H16.5L20 22L12 39Z" fill={colors.accentLight} />
    </Svg>
  );
}
