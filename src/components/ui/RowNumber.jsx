import { StyleSheet } from 'react-native';
import { formatNumber } from '../../utils/format';
import { Text } from './Text';

/** A track number or a rank at the start of a ListItem. */
export function RowNumber({ value, color = 'onSurfaceVariant' }) {
  return (
    <Text
      variant="label"
      color={color}
      align="center"
      isTabular
      style={styles.number}
    >
      {formatNumber(value)}
    </Text>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 20 } });
