import { StyleSheet, View } from 'react-native';
import { useCreatePlaylist, useRenamePlaylist } from '../api/playlists';
import { FormError } from '../components/form/FormError';
import { FormField } from '../components/form/FormField';
import { useServerForm } from '../components/form/useServerForm';
import { BottomSheet } from '../components/ui/BottomSheet';
import { Button } from '../components/ui/Button';
import { useOverlay } from '../hooks/useOverlay';
import { spacing } from '../theme/tokens';

/** Renames playlist, or without one creates a playlist and passes it to onCreated. */
export function PlaylistName({ playlist, onCreated }) {
  const { close } = useOverlay();
  const creation = useCreatePlaylist();
  const renaming = useRenamePlaylist();
  const form = useServerForm({
    defaultValues: { name: playlist?.name ?? '' },
    async onSubmit({ name }) {
      if (playlist) {
        await renaming.mutateAsync({ playlistId: playlist.id, name });
      } else {
        onCreated(await creation.mutateAsync({ name }));
      }
      close();
    },
  });

  return (
    <BottomSheet title={playlist ? 'Rename playlist' : 'New playlist'}>
      <View style={styles.form}>
        <FormField
          control={form.control}
          name="name"
          rules={{ validate: name => name.trim() !== '' || 'Enter a name.' }}
          label="Playlist name"
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
        <FormError message={form.formError} />
        <Button isPending={form.isSubmitting} onPress={form.submit}>
          {playlist ? 'Save' : 'Create playlist'}
        </Button>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 14, paddingHorizontal: spacing.page, paddingVertical: 8 },
});
