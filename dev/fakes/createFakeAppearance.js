/** Records the colour scheme, because only a phone has system bars and a keyboard to restyle. */
export function createFakeAppearance() {
  let colorScheme = 'unspecified';
  return {
    getColorScheme: () => colorScheme,
    setColorScheme(nextColorScheme) {
      colorScheme = nextColorScheme;
    },
  };
}
