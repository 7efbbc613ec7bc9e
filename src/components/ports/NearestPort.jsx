import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { StyleSheet, View } from 'react-native';
import { fetchNearestPort } from '../../api/ports';
import { services } from '../../services/registry';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';

async function findNearestPort() {
  const coordinates = await services.location.getCoordinates();
  return coordinates && fetchNearestPort(coordinates);
}

function getMessage({ isError, isSuccess }) {
  if (isError) {
    return "We couldn't find where you are. Type your city above instead.";
  }
  return isSuccess
    ? "Location is off for Portside. Type your city above, or allow it in your phone's settings."
    : 'We use your location once, only to suggest a city.';
}

/** Offers to suggest a port from the phone's location. */
export function NearestPort({ renderPort }) {
  const lookup = useMutation({
    mutationFn: findNearestPort,
    meta: { hasInlineError: true },
  });

  if (lookup.data) {
    return (
      <>
        <SectionHeader title="Closest to you" />
        {renderPort(lookup.data)}
      </>
    );
  }
  return (
    <View>
      <EmptyState
        icon={LocateFixed}
        title="Find your port"
        message={getMessage(lookup)}
      />
      <Button
        variant="outlined"
        icon={LocateFixed}
        isPending={lookup.isPending}
        onPress={() => lookup.mutate()}
        style={styles.button}
      >
        Use my location
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    marginTop: -12,
    marginHorizontal: spacing.page,
  },
});
