import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/useColors';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** A sun on the water, with the subject's icon inside it. */
function HarborIllustration({ icon }) {
  const colors = useColors();
  const line = { strokeLinecap: 'round', fill: 'none' };
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={180} height={116} style={StyleSheet.absoluteFill}>
        <Path d="M49 78a48 48 0 1 1 82 0z" fill={colors.primaryContainer} />
        <Path
          {...line}
          d="M12 78h156M146 24q5-6 10 0q5-6 10 0M18 40q4-5 8 0q4-5 8 0"
          stroke={colors.onSurfaceVariant}
          strokeWidth={1.6}
        />
        <Path
          {...line}
          d="M58 89h64M68 99h44M80 109h20"
          stroke={colors.primary}
          strokeWidth={3}
          opacity={0.55}
        />
      </Svg>
      <View>
        <Icon source={icon} size={32} color="primary" />
      </View>
    </View>
  );
}

export function EmptyState({ icon, title, message, actionText, onAction }) {
  return (
    <View style={styles.container}>
      <HarborIllustration icon={icon} />
      <Text role="heading" variant="cardTitle" align="center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </Text>
      {onAction && (
        <Button onPress={onAction} style={styles.action}>
          {actionText}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, padding: 32 },
  illustration: {
    width: 180,
    height: 116,
    alignItems: 'center',
    paddingTop: 31,
    marginBottom: 12,
  },
  message: { maxWidth: 290 },
  action: { marginTop: 14 },
});
