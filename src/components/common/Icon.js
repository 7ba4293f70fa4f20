import Ionicons from '@expo/vector-icons/Ionicons';
import { useColor } from '../../hooks/useTheme';

/** Decorative: the surrounding control carries the accessible name. */
export function Icon({ name, size = 18, color = 'primary' }) {
  return <Ionicons aria-hidden name={name} size={size} color={useColor(color)} />;
}
