import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { colors, radii } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { DIRECTIONS } from '../directions';
import { MapSheet } from './MapSheet';

const DIRECTION_ICONS = { west: 'arrow-back', north: 'arrow-up', south: 'arrow-down', east: 'arrow-forward' };

/** The arrows do what dragging does, for those who cannot drag. Each move is saved at once. */
export function AdjustmentSheet({ place, onNudge, onDone }) {
  const { t, localize } = useFormatter();
  return (
    <MapSheet title={localize(place.label)} subtitle={t('map.adjustHint')} onClose={onDone}>
      <ButtonRow>
        {Object.keys(DIRECTIONS).map((direction) => (
          <IconButton
            key={direction}
            icon={DIRECTION_ICONS[direction]}
            color={colors.text}
            label={t(`map.nudge.${direction}`)}
            onPress={() => onNudge(direction)}
            style={styles.arrow}
          />
        ))}
        <Button variant="primary" label={t('map.done')} onPress={onDone} style={styles.done} />
      </ButtonRow>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  arrow: { borderWidth: 1, borderColor: colors.borderStrong, borderRadius: radii.button },
  done: { flexGrow: 1 },
});
