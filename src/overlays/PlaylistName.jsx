import { useCreatePlaylist, useRenamePlaylist } from '../api/playlists';
import { FormError } from '../components/form/FormError';
import { FormField } from '../components/form/FormField';
import { SheetForm } from '../components/form/SheetForm';
import { useServerForm } from '../components/form/useServerForm';
import { Button } from '../components/ui/Button';
import { useOverlay } from '../hooks/useOverlay';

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
    <SheetForm title={playlist ? 'Rename playlist' : 'New playlist'}>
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
    </SheetForm>
  );
}
