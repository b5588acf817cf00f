import { mapColors } from '../../constants/mapColors';
import { colors } from '../../constants/theme';
import { LARGE_CLUSTER_PIN_COUNT } from '../../features/map/pins';

const OUTLINE = { circleStrokeWidth: 2, circleStrokeColor: colors.surface };
const LABEL = {
  textField: ['get', 'label'],
  textSize: 12,
  textAnchor: 'top',
  textColor: colors.text,
  textHaloColor: colors.surface,
  textHaloWidth: 1.5,
};

export const LAYER_STYLES = {
  cluster: {
    ...OUTLINE,
    circleColor: mapColors.cluster,
    circleRadius: ['step', ['get', 'point_count'], 13, LARGE_CLUSTER_PIN_COUNT, 16],
  },
  count: {
    textField: ['get', 'point_count_abbreviated'],
    textSize: 12,
    textColor: colors.textOnDark,
    textAllowOverlap: true,
  },
  pin: { ...OUTLINE, circleColor: mapColors.site, circleRadius: 8 },
  label: { ...LABEL, textOffset: [0, 1] },
  standaloneLabel: { ...LABEL, textOffset: [0, 0.2] },
};
