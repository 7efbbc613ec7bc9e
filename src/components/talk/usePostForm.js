import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { createTalkPost } from '../../api/talk';
import {
  clearPostDraft,
  getPostDraft,
  setPostDraft,
} from '../../discussions/drafts';
import { cleanLine, cleanText, mergeTags } from '../../discussions/textRules';
import { useServerForm } from '../form/useServerForm';

/** The form of a new Talk post. It starts from the draft and saves every edit to it. */
export function usePostForm({ onPosted }) {
  const form = useServerForm({
    defaultValues: getPostDraft().values,
    onSubmit: async values => {
      const post = await createTalkPost({
        title: cleanLine(values.title),
        body: cleanText(values.body),
        tags: mergeTags(values.tags, values.tagText),
        clientId: getPostDraft().clientId,
      });
      clearPostDraft();
      onPosted(post);
    },
  });

  const { title, body, tags, tagText } = useWatch({ control: form.control });
  useEffect(() => {
    setPostDraft({ title, body, tags, tagText });
  }, [title, body, tags, tagText]);

  return form;
}
