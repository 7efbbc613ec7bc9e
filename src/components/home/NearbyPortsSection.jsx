import Anchor from 'lucide-react-native/icons/anchor';
import { View } from 'react-native';
import { useChangePort } from '../../api/ports';
import { openScreen } from '../../navigation/actions';
import { openOverlay } from '../../navigation/overlayStore';
import { formatNumber, formatPortName } from '../../utils/format';
import { ArtistCarousel } from '../artists/ArtistCarousel';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';

/** Replaces the local artists of a port that has none. */
export function NearbyPortsSection({ port, nearbyPorts }) {
  const change = useChangePort();
  const hasNearbyPorts = nearbyPorts.length > 0;

  function confirmChange(newPort) {
    openOverlay('ConfirmDialog', {
      title: `Make ${newPort.city} your port?`,
      message: `Home, Shows and Local Talk will follow ${formatPortName(
        newPort,
      )}. You can switch back any time.`,
      confirmText: 'Switch port',
      onConfirm: () => change.mutateAsync({ portId: newPort.id }),
    });
  }

  return (
    <>
      <EmptyState
        icon={Anchor}
        title={`No artists in ${port.city} yet`}
        message={
          hasNearbyPorts
            ? 'Until the first one signs up, hear the nearest scenes.'
            : 'They will show up here as soon as they release music.'
        }
        actionText="Choose another port"
        onAction={hasNearbyPorts ? undefined : () => openScreen('ChangePort')}
      />
      {nearbyPorts.map(nearby => (
        <View key={nearby.port.id}>
          <SectionHeader
            title={nearby.port.city}
            subtitle={`${formatNumber(nearby.distanceKm)} km away`}
            actionText="Switch port"
            onAction={() => confirmChange(nearby.port)}
          />
          <ArtistCarousel artists={nearby.artists} />
        </View>
      ))}
    </>
  );
}
