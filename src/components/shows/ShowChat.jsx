import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { StyleSheet, View } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Discussion } from '../discussions/Discussion';
import { Notice } from '../discussions/Notice';
import { EmptyState } from '../ui/EmptyState';
import { InlineIcon } from '../ui/InlineIcon';
import { Text } from '../ui/Text';
import { formatVenueDateTime } from './formatShow';

function getEmptyTexts({ chatState, cancelledAt, rsvpKind }) {
  if (chatState === 'closed') {
    return {
      title: 'A quiet one',
      message: 'Nobody wrote in this chat while it was open.',
    };
  }
  if (cancelledAt) {
    return { title: 'No messages', message: 'This show was cancelled.' };
  }
  if (chatState === 'open') {
    return {
      title: 'The chat is open',
      message: "Say hello to everyone who's going.",
    };
  }
  return {
    title: 'Not open yet',
    message: rsvpKind
      ? "We'll tell you when the chat opens."
      : "RSVP and we'll tell you when the chat opens.",
  };
}

function ReadOnlyNotice({ show }) {
  return show.chatState === 'upcoming' ? (
    <Notice
      icon={Clock}
      title={`Chat opens ${formatVenueDateTime(show, show.chatOpensAt)}`}
      message="Until then, you can leave a comment."
    />
  ) : (
    <Notice
      icon={Lock}
      title="This chat has closed"
      message="You can still leave a comment."
    />
  );
}

function ClosingTime({ show }) {
  const borderColor = useColors().divider;
  return (
    <View style={[styles.closingTime, { borderColor }]}>
      <InlineIcon source={Clock} size={14} color="onSurfaceVariant" />
      <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
        Open until {formatVenueDateTime(show, show.chatClosesAt)}
      </Text>
    </View>
  );
}

export function ShowChat({ show }) {
  const isOpen = show.chatState === 'open';
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <>
      {isOpen && !isKeyboardVisible && <ClosingTime show={show} />}
      <Discussion
        discussion={{ parentType: 'showChat', parentId: show.id }}
        layout="chat"
        subject="the chat"
        placeholder="Message the show"
        readOnlyNotice={!isOpen && <ReadOnlyNotice show={show} />}
        empty={<EmptyState icon={MessagesSquare} {...getEmptyTexts(show)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  closingTime: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.page,
    paddingTop: 2,
    paddingBottom: 10,
    borderBottomWidth: 1,
  },
  text: { flexShrink: 1 },
});
