import Anchor from 'lucide-react-native/icons/anchor';
import { ActivityIndicator } from 'react-native-paper';
import { MenuItem } from '../ui/MenuItem';

export function PortListItem({ port, isPending, ...props }) {
  return (
    <MenuItem
      icon={Anchor}
      title={port.city}
      subtitle={[port.region, port.country].filter(Boolean).join(', ')}
      trailing={isPending && <ActivityIndicator size={18} />}
      {...props}
    />
  );
}
