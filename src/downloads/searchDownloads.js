// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[!-/:-@[-`{-~\u2010-\u2027]/g;

function foldText(text) {
  const letters = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(/[^ -~]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter);
  // A name such as "!!!" consists of punctuation alone.
  return letters.replace(PUNCTUATION, '').trim() || letters.trim();
}

/** Returns the tracks whose title, artist and album hold every word of searchText. */
export function searchDownloads(tracks, searchText) {
  const words = foldText(searchText).split(/\s+/);
  return tracks.filter(({ title, artist, album }) => {
    const text = [title, artist.name, album.title]
      .map(name => foldText(name).replace(/\s+/g, ''))
      .join(' ');
    return words.every(word => text.includes(word));
  });
}
