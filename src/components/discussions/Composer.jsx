import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, TextInput, View } from 'react-native';
import { useIsOnline } from '../../api/connectionStore';
import { useMe } from '../../api/me';
import {
  getMessageDraft,
  setMessageDraft,
  useMessageDraft,
} from '../../discussions/drafts';
import { sendMessage } from '../../discussions/outbox';
import {
  cleanText,
  findLengthError,
  MESSAGE_MAX_LENGTH,
} from '../../discussions/textRules';
import { useSafeBottomInset } from '../../hooks/useBottomInset';
import { fonts, sizes, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { CharacterCounter } from './CharacterCounter';
import { PostingBanNotice } from './PostingBanNotice';

export const OFFLINE_DRAFT_TEXT = "You can't post offline. Your draft is kept.";

function isValidBody(body) {
  return body !== '' && !findLengthError(body, MESSAGE_MAX_LENGTH);
}

function MessageInput({ discussion, placeholder, onSend }) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const draft = useMessageDraft(discussion);
  const canSend = isOnline && isValidBody(cleanText(draft));

  function handleSend() {
    // The store is read, because a second tap can precede the next render.
    const body = cleanText(getMessageDraft(discussion));
    if (isValidBody(body)) {
      sendMessage(discussion, body);
      setMessageDraft(discussion, '');
      onSend();
    }
  }

  return (
    <>
      {!isOnline && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
          {OFFLINE_DRAFT_TEXT}
        </Text>
      )}
      <CharacterCounter
        cleanedText={cleanText(draft)}
        maxLength={MESSAGE_MAX_LENGTH}
        style={styles.hint}
      />
      <View
        style={[
          styles.capsule,
          { backgroundColor: colors.surface, borderColor: colors.divider },
        ]}
      >
        <TextInput
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          value={draft}
          onChangeText={text => setMessageDraft(discussion, text)}
          style={[styles.input, { color: colors.onSurface }]}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          color="onPrimary"
          disabled={!canSend}
          onPress={handleSend}
          style={{
            backgroundColor: canSend ? colors.primary : colors.surfaceDisabled,
          }}
        />
      </View>
    </>
  );
}

/** The bottom edge of a discussion. A readOnlyNotice replaces the input. */
export function Composer({ readOnlyNotice, ...props }) {
  const paddingBottom = Math.max(useSafeBottomInset(), 10);
  const { isPostingBanned } = useMe();
  return (
    <View style={[styles.composer, { paddingBottom }]}>
      {readOnlyNotice ||
        (isPostingBanned ? <PostingBanNotice /> : <MessageInput {...props} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: 6, paddingHorizontal: spacing.barInset, paddingTop: 8 },
  hint: { paddingHorizontal: 20 },
  capsule: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 4,
    borderRadius: sizes.bar / 2 + 1,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget - 8,
    maxHeight: 128,
    marginVertical: 4,
    paddingHorizontal: 16,
    paddingTop: 9,
    paddingBottom: 9,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
