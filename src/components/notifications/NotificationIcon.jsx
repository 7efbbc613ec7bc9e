import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { NOTIFICATION_KINDS } from '../../notifications/notificationKinds';
import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';

export function NotificationIcon({ notification: { kind, readAt } }) {
  const colors = useColors();
  const backgroundColor = readAt
    ? colors.surfaceVariant
    : colors.primaryContainer;
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <Icon
        // A newer server can send a kind that this version does not list.
        source={NOTIFICATION_KINDS[kind]?.icon ?? Bell}
        size={20}
        color={readAt ? 'onSurfaceVariant' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
