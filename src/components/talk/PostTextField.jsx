import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { findLengthError } from '../../discussions/textRules';
import { CharacterCounter } from '../discussions/CharacterCounter';
import { TextField } from '../form/TextField';

/** A required field whose length is counted after cleanValue, as the server counts it. */
export function PostTextField({
  control,
  name,
  cleanValue,
  maxLength,
  requiredMessage,
  ...props
}) {
  const validateText = text =>
    cleanValue(text) === ''
      ? requiredMessage
      : findLengthError(cleanValue(text), maxLength);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateText },
  });

  return (
    <View style={styles.field}>
      <TextField
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        errorMessage={fieldState.error?.message}
        {...props}
      />
      {!fieldState.error && (
        <CharacterCounter
          cleanedText={cleanValue(field.value)}
          maxLength={maxLength}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
