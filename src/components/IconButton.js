import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  color = colors.textSecondary,
  size = 22,
  isDisabled = false,
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} disabled={isDisabled} {...props} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={isDisabled ? colors.borderStrong : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.dialog,
  },
});
