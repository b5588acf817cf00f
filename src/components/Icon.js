import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../constants/theme';

/** Decorative: the enclosing control carries the label. */
export function Icon({ name, size = 20, color = colors.textSecondary, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}
