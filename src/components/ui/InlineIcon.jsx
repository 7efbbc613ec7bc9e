import { useWindowDimensions } from 'react-native';
import { Icon } from './Icon';

/** An Icon beside text. It grows with the system text size, at a lower rate. */
export function InlineIcon({ size, ...props }) {
  const { fontScale } = useWindowDimensions();
  return <Icon size={size * Math.max(1, fontScale ** 0.5)} {...props} />;
}
