import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Card } from '../ui/Card';
import { GroupHeading } from '../ui/GroupHeading';
import { Text } from '../ui/Text';

/** A card of rows with hairlines between them. */
export function SettingsGroup({ title, footnote, children }) {
  const borderColor = useColors().divider;
  return (
    <View>
      <GroupHeading>{title}</GroupHeading>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View
            key={row.key}
            style={index > 0 && [styles.divided, { borderColor }]}
          >
            {row}
          </View>
        ))}
      </Card>
      {footnote && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.note}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.page, padding: 0, overflow: 'hidden' },
  divided: { borderTopWidth: 1 },
  note: { marginTop: 8, marginHorizontal: spacing.page },
});
