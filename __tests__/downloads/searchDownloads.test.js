import { searchDownloads } from '../../src/downloads/searchDownloads';

const TRACKS = [
  ['Awakening', 'Salt Choir'],
  ['Mørketid', 'Søvn'],
  ['夜の港町ブルース', 'Kaede'],
  ['Undertow', 'Lo\u2010Tide'],
  ['Thunder', 'AC/DC'],
  ['Café Noir', '!!!'],
].map(([title, name]) => ({ title, artist: { name }, album: { title: 'EP' } }));

test.each([
  ['awak', 'Awakening'],
  [' choir  AWAK ', 'Awakening'],
  ['sovn', 'Mørketid'],
  ['SØVN', 'Mørketid'],
  ['港町', '夜の港町ブルース'],
  ['lo-tide', 'Undertow'],
  ['acdc', 'Thunder'],
  ['cafe', 'Café Noir'],
  ['!!!', 'Café Noir'],
])('"%s" finds only "%s"', (searchText, expectedTitle) => {
  const tracks = searchDownloads(TRACKS, searchText);

  expect(tracks.map(track => track.title)).toEqual([expectedTitle]);
});
