import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { blockUser } from '../../api/blocks';
import { openOverlay } from '../../navigation/overlayStore';
import { useSessionStore } from '../../session/sessionStore';
import { showSnackbar } from '../../utils/snackbar';

export function createBlockOption(author) {
  const name = author.artist?.name ?? author.displayName;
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

/**
 * Returns OptionSheet options that report content and block its author. The
 * list is empty for the user's own content.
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
    title: 'Report',
    onPress: () => openOverlay('Report', { targetType, targetId, title }),
  };
  return author ? [reportOption, createBlockOption(author)] : [reportOption];
}
