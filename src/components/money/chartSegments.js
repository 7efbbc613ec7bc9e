import { applyOpacity } from '../../theme/palettes';

/** The largest lines each take a series colour. The remaining lines share a neutral one. */
export function getLineColor(lineIndex, colors) {
  return (
    colors.chartSeries[lineIndex] ?? applyOpacity(colors.onSurfaceVariant, 0.45)
  );
}

/** Returns [{ color, ratio }] for lines, which are sorted largest first. */
export function createChartSegments(lines, colors) {
  const seriesCount = colors.chartSeries.length;
  const ratios = lines.slice(0, seriesCount).map(line => line.shareRatio);
  if (lines.length > seriesCount) {
    ratios.push(
      lines.slice(seriesCount).reduce((sum, line) => sum + line.shareRatio, 0),
    );
  }
  return ratios.map((ratio, index) => ({
    ratio,
    color: getLineColor(index, colors),
  }));
}
