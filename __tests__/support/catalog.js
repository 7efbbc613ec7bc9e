import { fixtures } from './runtime';

async function createAlbumTracks(session, artistFields) {
  const artist = await fixtures.createArtist(artistFields);
  const route = `/albums/${artist.tracks[0].albumId}`;
  return (await fixtures.callApi(session, 'GET', route)).tracks;
}

/** Resolves to released tracks "Track 1", "Track 2"… as the API returns them. */
export async function createTracks(durationsSec, artistName = 'Salt Choir') {
  return createAlbumTracks(await fixtures.createListener(), {
    name: artistName,
    tracks: durationsSec.map((durationSec, index) => ({
      title: `Track ${index + 1}`,
      durationSec,
    })),
  });
}

/** Resolves to released tracks of 90 s, as the API returns them to session. */
export function createTitledTracks(session, titles) {
  return createAlbumTracks(session, {
    tracks: titles.map(title => ({ title, durationSec: 90 })),
  });
}
