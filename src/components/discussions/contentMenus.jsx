import Trash from 'lucide-react-native/icons/trash';
import { deleteMessage } from '../../api/messageCache';
import { deleteTalkPost } from '../../api/talk';
import { openOverlay } from '../../navigation/overlayStore';
import { useSessionStore } from '../../session/sessionStore';
import { createContentOptions } from '../moderation/createContentOptions';
import { ContentPreview } from './ContentPreview';

export function isOwnContent({ author }) {
  return author?.id === useSessionStore.getState().userId;
}

/** Unconfirmed and deleted content has nothing to delete or report. */
export function hasContentMenu(content) {
  return Boolean(content.id) && !content.isDeleted;
}

function createDeleteOption({ content, noun, onDelete }) {
  return {
    icon: Trash,
    title: `Delete ${noun}`,
    isDestructive: true,
    onPress: () =>
      openOverlay('ConfirmDialog', {
        title: `Delete this ${noun}?`,
        message:
          content.replyCount > 0
            ? "Your words are removed and the replies stay. You can't undo this."
            : "It's removed for everyone. You can't undo this.",
        confirmText: 'Delete',
        isDestructive: true,
        onConfirm: onDelete,
      }),
  };
}

function openContentMenu({ content, targetType, noun, onDelete }) {
  const { author, title = content.body } = content;
  const options = isOwnContent(content)
    ? [createDeleteOption({ content, noun, onDelete })]
    : createContentOptions({
        targetType,
        targetId: content.id,
        title,
        author,
      });
  openOverlay('OptionSheet', {
    header: <ContentPreview author={author} text={title} />,
    options,
  });
}

export function openMessageMenu(message, onDeleted) {
  openContentMenu({
    content: message,
    targetType: 'message',
    noun: 'message',
    onDelete: () => deleteMessage(message).then(onDeleted),
  });
}

export function openPostMenu(post, onDeleted) {
  openContentMenu({
    content: post,
    targetType: 'talkPost',
    noun: 'post',
    onDelete: () => deleteTalkPost(post.id).then(onDeleted),
  });
}
