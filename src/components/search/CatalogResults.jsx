import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment } from 'react';
import { useHome } from '../../api/home';
import { useMe } from '../../api/me';
import { useCatalogSearch } from '../../api/search';
import { openScreen } from '../../navigation/actions';
import { sizes } from '../../theme/tokens';
import { ArtistListItem } from '../artists/ArtistListItem';
import { Artwork } from '../ui/Artwork';
import { EmptyState } from '../ui/EmptyState';
import { ListItem } from '../ui/ListItem';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { ListSkeleton } from '../ui/Skeleton';
import { KIND_TITLES, NO_FILTERS } from './SearchFilters';
import { TrackResults } from './TrackResults';

const PREVIEW_ROW_COUNT = 4;

function ArtistResults({ artists, onSelect }) {
  const { port } = useMe();
  const touringArtists = useHome().data?.touringArtists ?? [];
  return artists.map(artist => {
    const isTouring = touringArtists.some(({ id }) => id === artist.id);
    const subtitle = isTouring ? `On tour in ${port.city}` : 'Artist';
    return (
      <ArtistListItem
        key={artist.id}
        artist={artist}
        label={`${artist.name}, ${subtitle}`}
        subtitle={subtitle}
        subtitleColor={isTouring ? 'primary' : undefined}
        onPress={() => {
          onSelect();
          openScreen('Artist', { artistId: artist.id });
        }}
      />
    );
  });
}

function AlbumResults({ albums, onSelect }) {
  return albums.map(album => (
    <ListItem
      key={album.id}
      leading={<Artwork artwork={album.artwork} size={sizes.rowArtwork} />}
      title={album.title}
      subtitle={`Album · ${album.artist.name}`}
      onPress={() => {
        onSelect();
        openScreen('Album', { albumId: album.id });
      }}
    />
  ));
}

function ResultSections({ results, kinds, onSelect, onSelectKind }) {
  const rowCount = kinds.length > 1 ? PREVIEW_ROW_COUNT : Infinity;
  const rowsByKind = {
    artists: (
      <ArtistResults
        artists={results.artists.slice(0, rowCount)}
        onSelect={onSelect}
      />
    ),
    tracks: (
      <TrackResults
        tracks={results.tracks}
        rowCount={rowCount}
        onSelect={onSelect}
      />
    ),
    albums: (
      <AlbumResults
        albums={results.albums.slice(0, rowCount)}
        onSelect={onSelect}
      />
    ),
  };
  return kinds.map(kind => (
    <Fragment key={kind}>
      <SectionHeader
        title={KIND_TITLES[kind]}
        onAction={results[kind].length > rowCount && (() => onSelectKind(kind))}
      />
      {rowsByKind[kind]}
    </Fragment>
  ));
}

/** onSelect runs before a result opens or plays. */
export function CatalogResults({
  searchText,
  filters,
  onChangeFilters,
  onSelect,
}) {
  const { isPortOnly, kind } = filters;
  const query = useCatalogSearch({ searchText, isPortOnly });
  const isFiltered = isPortOnly || kind !== null;

  function renderResults(results) {
    const kinds = (kind ? [kind] : Object.keys(KIND_TITLES)).filter(
      name => results[name].length > 0,
    );
    if (kinds.length > 0) {
      return (
        <ResultSections
          results={results}
          kinds={kinds}
          onSelect={onSelect}
          onSelectKind={name => onChangeFilters({ ...filters, kind: name })}
        />
      );
    }
    // The previous search's empty reply says nothing about searchText.
    if (query.isPlaceholderData) {
      return <ListSkeleton />;
    }
    return (
      <EmptyState
        icon={SearchX}
        title={`Nothing for “${searchText}”`}
        message={
          isFiltered
            ? 'Nothing matches with these filters on.'
            : 'Check the spelling, or try fewer words.'
        }
        actionText="Search everything"
        onAction={isFiltered && (() => onChangeFilters(NO_FILTERS))}
      />
    );
  }

  return (
    <QueryView query={query} subject="results">
      {renderResults}
    </QueryView>
  );
}
