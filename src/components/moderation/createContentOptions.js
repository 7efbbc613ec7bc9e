import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import IdCard from 'lucide-react-native/icons/id-card';
import { blockUser } from '../../api/blocks';
import { openOverlay } from '../../navigation/overlayStore';
import { useSessionStore } from '../../session/sessionStore';
import { showSnackbar } from '../../utils/snackbar';
import { REPORT_FORMS } from './reportReasons';

function createProfileReportOption({ id, displayName, artist }) {
  const report = artist
    ? { targetType: 'artist', targetId: artist.id, title: artist.name }
    : { targetType: 'displayName', targetId: id, title: displayName };
  return {
    icon: IdCard,
    title: REPORT_FORMS[report.targetType].heading,
    onPress: () => openOverlay('Report', report),
  };
}

function createBlockOption(author) {
  const name = author.artist?.name || author.displayName || 'Listener';
  return {
    icon: Ban,
    title: `Block ${name}`,
    isDestructive: true,
    onPress: () =>
      openOverlay('ConfirmDialog', {
        title: `Block ${name}?`,
        message:
          "You won't see their posts, replies or chat messages. They aren't told, and you can unblock them in Settings.",
        confirmText: 'Block',
        isDestructive: true,
        onConfirm: async () => {
          await blockUser(author.id);
          showSnackbar(`${name} is blocked.`);
        },
      }),
  };
}

/** Returns OptionSheet options that report the name or profile of author and block them. */
export function createAuthorOptions(author) {
  // A moderator's removal leaves displayName blank until the user chooses another.
  const hasProfile = Boolean(author.artist || author.displayName);
  return [
    hasProfile && createProfileReportOption(author),
    createBlockOption(author),
  ].filter(Boolean);
}

/**
 * Returns OptionSheet options for content and its author. The list is empty
 * for the user's own content.
 *
 * @param {object} content
 * @param {'talkPost' | 'message' | 'show' | 'ad'} content.targetType
 * @param {string} content.targetId
 * @param {string} content.title The text that the report sheet quotes.
 * @param {import('../../api/schema').components['schemas']['Author'] | null} [content.author]
 */
export function createContentOptions({ targetType, targetId, title, author }) {
  if (author?.id === useSessionStore.getState().userId) {
    return [];
  }
  const reportOption = {
    icon: Flag,
    title: REPORT_FORMS[targetType].heading,
    onPress: () => openOverlay('Report', { targetType, targetId, title }),
  };
  return author
    ? [reportOption, ...createAuthorOptions(author)]
    : [reportOption];
}
