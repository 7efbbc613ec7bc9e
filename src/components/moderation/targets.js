import Clapperboard from 'lucide-react-native/icons/clapperboard';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Ticket from 'lucide-react-native/icons/ticket';
import User from 'lucide-react-native/icons/user';

/** restriction names the state of a target whose isRestricted is true. */
export const TARGET_TYPES = {
  track: { name: 'Track', icon: Music, restriction: 'Hidden' },
  talkPost: { name: 'Post', icon: Newspaper, restriction: 'Removed' },
  message: { name: 'Message', icon: MessageCircle, restriction: 'Removed' },
  show: { name: 'Show', icon: Ticket, restriction: 'Hidden' },
  ad: { name: 'Ad', icon: Clapperboard, restriction: 'Hidden' },
  artist: { name: 'Artist', icon: MicVocal, restriction: 'Suspended' },
  user: { name: 'User', icon: User, restriction: 'Banned' },
  displayName: { name: 'Name', icon: IdCard, restriction: 'Removed' },
};

export function getTargetKey({ target }) {
  return `${target.type}:${target.id}`;
}

export function getOwnerName({ artist, owner }) {
  return artist?.name || owner?.displayName || 'A deleted account';
}

/** A message has no title, and removed content has neither title nor owner. */
export function getTargetTitle(target) {
  const typeName = TARGET_TYPES[target.type].name;
  if (target.title) {
    return target.title;
  }
  return target.owner?.displayName
    ? `${typeName} from ${target.owner.displayName}`
    : `Deleted ${typeName.toLowerCase()}`;
}

/** Returns the owner's name, unless the target's title already holds it. */
export function getTargetByline(target) {
  const hasByline =
    ['track', 'talkPost'].includes(target.type) && target.title !== '';
  return hasByline ? getOwnerName(target) : null;
}
