import { useState } from 'react';
import { ShowListItem } from '../shows/ShowListItem';
import { SectionHeader } from '../ui/SectionHeader';

const COLLAPSED_SHOW_COUNT = 3;

/** A long tour starts collapsed, so that the sections below it stay within reach. */
export function ArtistShows({ shows }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const listedShows = isExpanded ? shows : shows.slice(0, COLLAPSED_SHOW_COUNT);
  return (
    <>
      <SectionHeader
        title="Upcoming shows"
        onAction={
          listedShows.length < shows.length && (() => setIsExpanded(true))
        }
      />
      {listedShows.map(show => (
        <ShowListItem key={show.id} show={show} isArtistHidden />
      ))}
    </>
  );
}
