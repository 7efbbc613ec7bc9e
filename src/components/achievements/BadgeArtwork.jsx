import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { badgeColors } from '../../theme/badgeColors';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { getBadgeDesign } from './badgeDesigns';

/** A locked badge keeps its shape and loses its colour. */
export function BadgeArtwork({ badge, size }) {
  const colors = useColors();
  const { icon, color, outline, caption } = getBadgeDesign(badge.id);
  const fillColor = badge.isEarned ? color : colors.onSurface;
  const emblemColor = badge.isEarned
    ? badgeColors.emblem
    : colors.onSurfaceVariant;
  const captionStyle = {
    color: emblemColor,
    fontSize: size * 0.16,
    lineHeight: size * 0.19,
  };

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg
        viewBox="0 0 100 100"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        <G opacity={badge.isEarned ? 1 : 0.11}>
          <Path
            d={outline}
            fill={fillColor}
            stroke={fillColor}
            strokeWidth={6}
            strokeLinejoin="round"
          />
        </G>
        {badge.isEarned && (
          <Circle cx={50} cy={50} r={28} fill="black" opacity={0.16} />
        )}
        <Circle
          cx={50}
          cy={50}
          r={32.5}
          fill="none"
          stroke={emblemColor}
          strokeDasharray={[2, 3.1]}
          strokeLinecap="round"
          opacity={0.6}
        />
      </Svg>
      <View style={styles.emblem}>
        <Icon
          source={icon}
          size={size * (caption ? 0.26 : 0.34)}
          color={emblemColor}
        />
        {caption && (
          <Text weight="bold" isFixedSize style={captionStyle}>
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  emblem: { alignItems: 'center' },
});
