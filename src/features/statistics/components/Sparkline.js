import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../constants/theme';
import { createSparklinePath } from '../chartLayout';

const STROKE_WIDTH = 1.5;

/** Decorative: the figure beside it carries the information. */
export function Sparkline({ values, width, height, color = colors.accent }) {
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path
        d={createSparklinePath(values, width, height, STROKE_WIDTH)}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
