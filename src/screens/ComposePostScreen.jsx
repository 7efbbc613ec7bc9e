import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../api/connectionStore';
import { useMe } from '../api/me';
import { OFFLINE_DRAFT_TEXT } from '../components/discussions/Composer';
import { PostingBanNotice } from '../components/discussions/PostingBanNotice';
import { FormError } from '../components/form/FormError';
import { DetailScreen } from '../components/nav/DetailScreen';
import { PostTextField } from '../components/talk/PostTextField';
import { TagField } from '../components/talk/TagField';
import { usePostForm } from '../components/talk/usePostForm';
import { Button } from '../components/ui/Button';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { Text } from '../components/ui/Text';
import {
  cleanLine,
  cleanText,
  POST_BODY_MAX_LENGTH,
  POST_TITLE_MAX_LENGTH,
} from '../discussions/textRules';
import { spacing } from '../theme/tokens';

export function ComposePostScreen({ navigation }) {
  const { port, isPostingBanned } = useMe();
  const isOnline = useIsOnline();
  const form = usePostForm({
    onPosted: post => {
      if (navigation.isFocused()) {
        navigation.replace('TalkPost', { postId: post.id });
      }
    },
  });

  const submitButton = (
    <Button
      isCompact
      label="Publish post"
      disabled={!isOnline || isPostingBanned}
      isPending={form.isSubmitting}
      onPress={form.submit}
      style={styles.submitButton}
    >
      Publish
    </Button>
  );

  return (
    <DetailScreen title="New post" actions={submitButton}>
      {/* Outside the scroller, so that it is visible beside the button. */}
      <View style={styles.status}>
        {!isOnline && (
          <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
            {OFFLINE_DRAFT_TEXT}
          </Text>
        )}
        <FormError message={form.formError} />
      </View>
      <ScreenScrollView contentContainerStyle={styles.form}>
        <Text role="heading" variant="pageTitle">
          Talk to {port.city}
        </Text>
        {isPostingBanned && <PostingBanNotice />}
        <PostTextField
          control={form.control}
          name="title"
          label="Title"
          placeholder="Ask or share"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
          cleanValue={cleanLine}
          maxLength={POST_TITLE_MAX_LENGTH}
          requiredMessage="Give your post a title."
        />
        <PostTextField
          control={form.control}
          name="body"
          label="Your post"
          placeholder="Add the details"
          multiline
          inputStyle={styles.body}
          cleanValue={cleanText}
          maxLength={POST_BODY_MAX_LENGTH}
          requiredMessage="Write a few words."
        />
        <TagField form={form} />
      </ScreenScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginRight: 14, paddingHorizontal: 18 },
  status: { paddingHorizontal: spacing.page },
  hint: { paddingBottom: 10 },
  form: { gap: 20, paddingHorizontal: spacing.page, paddingTop: 6 },
  body: { minHeight: 150, maxHeight: 260 },
});
