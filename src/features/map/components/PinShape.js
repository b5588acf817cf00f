import { memo } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { mapColors } from '../../../constants/mapColors';
import { colors } from '../../../constants/theme';

const OUTLINE = 'M14 35C10 28 1.5 22 1.5 13.5a12.5 12.5 0 0 1 25 0C26.5 22 18 28 14 35Z';
const WIDTH = 28;
const HEIGHT = 36;

/** Its tip is the middle of its bottom edge. A user's pin differs by its square as well as its colour. */
export const PinShape = memo(function PinShape({ isUserAdded, isSelected }) {
  const scale = isSelected ? 1.22 : 0.86;
  return (
    <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Path
        d={OUTLINE}
        fill={isUserAdded ? mapColors.userPlace : mapColors.site}
        stroke={isSelected ? colors.rail : colors.surface}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      {isUserAdded ? (
        <Rect x={10} y={9.5} width={8} height={8} rx={1.5} fill={colors.surface} />
      ) : (
        <Circle cx={14} cy={13.5} r={4.5} fill={colors.surface} />
      )}
    </Svg>
  );
});
