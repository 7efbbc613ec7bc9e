import Check from 'lucide-react-native/icons/check';
import { BottomSheet } from '../components/ui/BottomSheet';
import { Icon } from '../components/ui/Icon';
import { MenuItem } from '../components/ui/MenuItem';
import { useOverlay } from '../hooks/useOverlay';

/**
 * A menu. Each option holds MenuItem props. Give every option isSelected to
 * make it a single choice.
 */
export function OptionSheet({ title, header, options }) {
  const { close } = useOverlay();
  return (
    <BottomSheet title={title} header={header}>
      {options.map(({ isSelected, onPress, ...option }) => (
        <MenuItem
          key={option.title}
          {...option}
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          trailing={isSelected && <Icon source={Check} color="primary" />}
          onPress={() => {
            close();
            onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
