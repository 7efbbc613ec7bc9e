import Award from 'lucide-react-native/icons/award';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Disc3 from 'lucide-react-native/icons/disc-3';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Shield from 'lucide-react-native/icons/shield';
import Ticket from 'lucide-react-native/icons/ticket';

/**
 * resources are the queries that a notification of the kind makes stale. A
 * kind without setting cannot be muted.
 */
export const NOTIFICATION_KINDS = {
  reply: {
    icon: MessageCircle,
    resources: ['messages', 'talk'],
    setting: { title: 'Replies', subtitle: 'To your posts and threads' },
  },
  newShow: {
    icon: Ticket,
    resources: ['shows'],
    setting: { title: 'New shows', subtitle: 'Your artists, in your port' },
  },
  chatOpen: {
    icon: MessagesSquare,
    resources: ['shows'],
    setting: { title: 'Show chat opens', subtitle: 'A week before a show' },
  },
  showChange: {
    icon: CalendarClock,
    resources: ['shows'],
    setting: { title: 'Show changes', subtitle: 'Moved or cancelled' },
  },
  earlyTrack: {
    icon: Disc3,
    resources: ['crews'],
    setting: { title: 'Early tracks', subtitle: 'From your Crews' },
  },
  badge: {
    icon: Award,
    resources: ['achievements'],
    setting: { title: 'Badges', subtitle: 'When you earn one' },
  },
  moderation: { icon: Shield, resources: [] },
};
