import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet } from 'react-native';
import { handleTabPress } from '../../navigation/tabPress';
import { BAR_MAX_FONT_SCALE, sizes } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Capsule } from './Capsule';

const ICONS_BY_TAB_NAME = {
  Home: House,
  Search,
  Shows: Ticket,
  Talk: MessageCircle,
  Library,
};

export function TabBar({ activeTabName }) {
  return (
    <Capsule role="tablist" style={styles.bar}>
      {Object.entries(ICONS_BY_TAB_NAME).map(([name, icon]) => {
        const isActive = name === activeTabName;
        const color = isActive ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => handleTabPress(name)}
            style={styles.tab}
          >
            <Icon source={icon} size={21} color={color} />
            <Text
              variant="tabLabel"
              weight={isActive ? 'bold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Capsule>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 8 },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
