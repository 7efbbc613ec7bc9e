import Anchor from 'lucide-react-native/icons/anchor';
import { ActivityIndicator } from 'react-native-paper';
import { MenuItem } from '../ui/MenuItem';

/** A territory such as Reunion is its own region. */
function formatLocation({ region, country }) {
  return region && region !== country ? `${region}, ${country}` : country;
}

export function PortListItem({ port, isPending, ...props }) {
  return (
    <MenuItem
      icon={Anchor}
      title={port.city}
      subtitle={formatLocation(port)}
      trailing={isPending && <ActivityIndicator size={18} />}
      {...props}
    />
  );
}
