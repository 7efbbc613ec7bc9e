import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../ui/IconButton';
import { TextField } from './TextField';

const MAX_SEARCH_LENGTH = 100;

export function SearchField(props) {
  return (
    <TextField
      isLabelHidden
      icon={Search}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            size={18}
            color="onSurfaceVariant"
            label="Clear search"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
