/** A badge keeps its colours in every theme, as artwork does. */
export const badgeColors = {
  gold: '#A8761C',
  teal: '#2B7A6D',
  blue: '#3F6394',
  violet: '#684A96',
  coral: '#C9583B',
  amber: '#BC6A1E',
  rust: '#A8431F',
  crimson: '#9C2A3A',
  navy: '#24405C',
  rose: '#A8476B',
  emblem: '#FBF3E4',
};
