import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { usePopularTags } from '../../api/talk';
import {
  findTagsError,
  MAX_TAG_COUNT,
  mergeTags,
} from '../../discussions/textRules';
import { TextField } from '../form/TextField';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

const STARTER_TAGS = ['shows', 'venues', 'musicians wanted', 'gear', 'advice'];
const MAX_SUGGESTION_COUNT = 8;

/** Edits the form's tags and tagText. A tag that is typed but not added counts too. */
export function TagField({ form: { control, setError, clearErrors } }) {
  const { field: textField } = useController({ control, name: 'tagText' });
  const { field, fieldState } = useController({
    control,
    name: 'tags',
    rules: {
      validate: (tags, { tagText }) => findTagsError(mergeTags(tags, tagText)),
    },
  });
  const popularTags = usePopularTags().data ?? [];
  const [typedTag = ''] = mergeTags([], textField.value);
  const suggestions = [...new Set([...popularTags, ...STARTER_TAGS])]
    .filter(tag => !field.value.includes(tag) && tag.includes(typedTag))
    .slice(0, MAX_SUGGESTION_COUNT);

  function setTags(tags) {
    clearErrors('tags');
    field.onChange(tags);
  }

  function addTags(text) {
    const tags = mergeTags(field.value, text);
    const message = findTagsError(tags);
    if (message) {
      setError('tags', { message });
    } else {
      textField.onChange('');
      setTags(tags);
    }
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={field.ref}
        label={`Tags (1 to ${MAX_TAG_COUNT})`}
        placeholder="Add a tag"
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        value={textField.value}
        onChangeText={text => {
          clearErrors('tags');
          textField.onChange(text);
        }}
        onSubmitEditing={() => addTags(textField.value)}
        errorMessage={fieldState.error?.message}
        trailing={
          <IconButton
            icon={Plus}
            label="Add tag"
            disabled={typedTag === ''}
            onPress={() => addTags(textField.value)}
          />
        }
      />
      <View style={styles.chips}>
        {field.value.map(tag => (
          <Chip
            key={tag}
            icon={X}
            isSelected
            label={`Remove tag ${tag}`}
            onPress={() => setTags(field.value.filter(name => name !== tag))}
          >
            {tag}
          </Chip>
        ))}
        {suggestions.map(tag => (
          <Chip key={tag} label={`Add tag ${tag}`} onPress={() => addTags(tag)}>
            {tag}
          </Chip>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 12 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 12 },
});
