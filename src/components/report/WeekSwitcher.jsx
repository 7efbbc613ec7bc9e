import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/IconButton';

/** Both buttons are disabled until report has loaded. */
export function WeekSwitcher({ report, onChange }) {
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={ChevronLeft}
        size={20}
        isOutlined
        label="Previous week"
        disabled={!report?.previousWeekStart}
        onPress={() => onChange(report.previousWeekStart)}
      />
      <IconButton
        icon={ChevronRight}
        size={20}
        isOutlined
        label="Next week"
        disabled={!report?.nextWeekStart}
        onPress={() => onChange(report.nextWeekStart)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
});
