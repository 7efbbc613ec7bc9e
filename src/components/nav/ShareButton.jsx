import Share from 'lucide-react-native/icons/share';
import { sharePage } from '../../utils/share';
import { IconButton } from '../ui/IconButton';

export function ShareButton({ path, title }) {
  return (
    <IconButton
      icon={Share}
      label="Share"
      onPress={() => sharePage({ path, title })}
    />
  );
}
