import { getSum } from '../../../src/lib/page/statistics';
import type { GrayImage } from '../types';

/** The fraction of rows ignored at the top and the bottom, where other lines intrude. */
const ROW_MARGIN = 0.22;
const INK_CONTRAST_FRACTION = 0.35;
const MIN_INK_CONTRAST = 0.3;

function getTotalVariation(values: number[]): number {
  return getSum(values.slice(1).map((value, index) => Math.abs(value - values[index])));
}

/** Returns the strength of the ink in each column, whether the ink is dark or light. */
function getInkProfile({ width, height, pixels }: GrayImage): number[] {
  const darkInk = new Array<number>(width).fill(-Infinity);
  const lightInk = new Array<number>(width).fill(-Infinity);
  for (let y = Math.round(ROW_MARGIN * height); y < (1 - ROW_MARGIN) * height; y++) {
    for (let x = 0; x < width; x++) {
      darkInk[x] = Math.max(darkInk[x], -pixels[y * width + x]);
      lightInk[x] = Math.max(lightInk[x], pixels[y * width + x]);
    }
  }
  // The profile of the wrong polarity follows the background, which hardly varies.
  return getTotalVariation(darkInk) > getTotalVariation(lightInk) ? darkInk : lightInk;
}

/** Returns the width of each ink-free run of columns in `line`, at the index of its middle. */
export function measureGapWidths(line: GrayImage): number[] {
  const gapWidths = new Array<number>(line.width).fill(0);
  let gapStart = 0;
  getInkProfile(line).forEach((ink, x, profile) => {
    // A local threshold follows shadows and highlighter.
    const nearbyInk = profile.slice(Math.max(0, x - line.height / 2), x + line.height / 2);
    const background = Math.min(...nearbyInk);
    const contrast = Math.max(...nearbyInk) - background;
    if (ink - background < Math.max(MIN_INK_CONTRAST, INK_CONTRAST_FRACTION * contrast)) return;
    if (gapStart > 0) gapWidths[Math.floor((gapStart + x) / 2)] = x - gapStart;
    gapStart = x + 1;
  });
  return gapWidths;
}
