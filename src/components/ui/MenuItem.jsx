import { InlineIcon } from './InlineIcon';
import { ListItem } from './ListItem';

/** A row with an icon, for sheets and settings. */
export function MenuItem({ icon, isDestructive, ...props }) {
  const color = isDestructive ? 'error' : 'onSurface';
  return (
    <ListItem
      leading={icon && <InlineIcon source={icon} size={20} color={color} />}
      titleColor={color}
      {...props}
    />
  );
}
