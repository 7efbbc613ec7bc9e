import Flag from 'lucide-react-native/icons/flag';
import { useMe } from '../../api/me';
import { openOverlay } from '../../navigation/overlayStore';
import { IconButton } from '../ui/IconButton';

export function ReportArtistButton({ artist }) {
  if (useMe().artistId === artist.id) {
    return null;
  }
  const report = {
    targetType: 'artist',
    targetId: artist.id,
    title: artist.name,
  };
  return (
    <IconButton
      icon={Flag}
      label="Report profile"
      onPress={() => openOverlay('Report', report)}
    />
  );
}
