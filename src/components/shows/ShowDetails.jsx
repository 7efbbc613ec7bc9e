import Clock from 'lucide-react-native/icons/clock';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { useAttendance } from '../../api/attendance';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { InlineIcon } from '../ui/InlineIcon';
import { Text } from '../ui/Text';
import { formatAttendance, formatVenueTime } from './formatShow';
import { openTickets } from './showLinks';
import { VenueCard } from './VenueCard';

function Fact({ icon, title, subtitle }) {
  return (
    <View accessible style={styles.fact}>
      <InlineIcon source={icon} size={20} color="primary" />
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle && (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

export function ShowDetails({ show: savedShow }) {
  const { show, acceptsChanges } = useAttendance(savedShow);
  return (
    <View style={styles.details}>
      {show.description !== '' && (
        <Text selectable variant="rowTitle" weight="regular">
          {show.description}
        </Text>
      )}
      <Fact
        icon={Clock}
        title={formatVenueTime(show, 'longDate')}
        subtitle={`${formatVenueTime(show, 'time')}, ${show.port.city} time`}
      />
      {!show.cancelledAt && (
        <Fact icon={Users} title={formatAttendance(show)} />
      )}
      {acceptsChanges && show.ticketUrl !== '' && (
        <Button role="link" icon={Ticket} onPress={() => openTickets(show)}>
          Get tickets
        </Button>
      )}
      <VenueCard show={show} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 16, paddingHorizontal: spacing.page, paddingTop: 10 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
