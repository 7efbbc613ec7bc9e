const lightChartSeries = [
  '#1E5C52',
  '#B4552B',
  '#C08F2E',
  '#3F6394',
  '#963E57',
];

export const palettes = {
  light: {
    background: '#ECE3D5',
    surface: '#F7F0E5',
    onSurface: '#2A221C',
    onSurfaceVariant: '#63564B',
    primary: '#96431B',
    primaryContainer: '#E8D4C1',
    secondary: '#1E5C52',
    secondaryContainer: '#D3DDD0',
    error: '#A32E1F',
    chartSeries: lightChartSeries,
  },
  dark: {
    background: '#191511',
    surface: '#251F19',
    onSurface: '#F1E9DD',
    onSurfaceVariant: '#B0A597',
    primary: '#E69C70',
    primaryContainer: '#3D2B1F',
    secondary: '#82C7B4',
    secondaryContainer: '#1D302B',
    error: '#F28B7B',
    chartSeries: ['#82C7B4', '#E69C70', '#E6C36A', '#8FB0DE', '#DE93A8'],
  },
  rose: {
    background: '#F3E7E3',
    surface: '#FCF4F0',
    onSurface: '#2A1F23',
    onSurfaceVariant: '#66545A',
    primary: '#963E57',
    primaryContainer: '#E9D0D2',
    secondary: '#1E5C52',
    secondaryContainer: '#D8E0D8',
    error: '#A32E1F',
    chartSeries: lightChartSeries,
  },
};

/** Appends an alpha channel to a #RRGGBB colour. */
export function applyOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}
