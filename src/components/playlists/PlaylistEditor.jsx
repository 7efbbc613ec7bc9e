import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useBottomInset } from '../../hooks/useBottomInset';
import { sizes } from '../../theme/tokens';
import { Artwork } from '../ui/Artwork';
import { IconButton } from '../ui/IconButton';
import { ListItem } from '../ui/ListItem';
import { ReorderableList } from '../ui/ReorderableList';

export function PlaylistEditor({ tracks, onMove, onRemove }) {
  return (
    <ReorderableList
      items={tracks}
      bottomInset={useBottomInset()}
      getItemLabel={track => track.title}
      onMove={onMove}
      renderItem={({ item, dragHandle }) => (
        <ListItem
          leading={<Artwork artwork={item.artwork} size={sizes.rowArtwork} />}
          title={item.title}
          subtitle={item.artist.name}
          trailing={
            <>
              <IconButton
                icon={CircleMinus}
                size={20}
                color="error"
                label={`Remove ${item.title}`}
                onPress={() => onRemove(item)}
              />
              {dragHandle}
            </>
          }
        />
      )}
    />
  );
}
