import { getBounds, openImage } from '../../scripts/page-renderer/labeledPage';
import { loadFont } from '../../scripts/page-renderer/loadFont';
import { renderPage } from '../../scripts/page-renderer/renderPage';
import { type PhotoConditions, simulatePhoto } from '../../scripts/page-renderer/simulatePhoto';

const FONTS = {
  serif: loadFont('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf'),
  italic: loadFont('@expo-google-fonts/literata/400Regular_Italic/Literata_400Regular_Italic.ttf'),
  sans: loadFont('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  handwriting: loadFont('@fontsource/patrick-hand/files/patrick-hand-latin-400-normal.woff'),
};
const FONT_SIZE = 32;

interface CropOptions extends PhotoConditions {
  font?: keyof typeof FONTS;
  inkColor?: string;
  paperColor?: string;
  /** Of a rectangle behind the word, such as highlighter or a printed box. */
  backdropColor?: string;
  /** Around the word, in em. */
  padding?: number;
}

function expandBox({ x, y, width, height }, margin: number) {
  return {
    left: x - margin,
    top: y - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

/** Renders the lines of `text`, and returns a JPEG crop around the word in square brackets. */
export async function renderCrop(text: string, options: CropOptions = {}): Promise<Buffer> {
  const { font = 'serif', inkColor, paperColor = '#f4eee2', backdropColor } = options;
  const { padding = 0.25, scale = 1 } = options;
  const wordIndex = text.split(/\s/).findIndex((word) => word.includes('['));
  const getWordBox = (page) => getBounds(page.lines.flat()[wordIndex].outline);
  const lines = text.replace(/[[\]]/g, '').split('\n');
  const style = { font: FONTS[font], fontSize: FONT_SIZE, lineHeight: 1.3, color: inkColor };
  const blocks = [{ ...style, lines, x: 280, y: 120, isCentered: true }];
  const design = { width: 560, height: 300, paperColor, blocks };

  let page = await renderPage(design);
  if (backdropColor) {
    const { left, top, width, height } = expandBox(getWordBox(page), 6);
    const artwork = `<rect x="${left}" y="${top}" width="${width}" height="${height}" fill="${backdropColor}"/>`;
    page = await renderPage({ ...design, artwork });
  }
  const photo = await simulatePhoto(page, options);
  const cropBox = expandBox(getWordBox(photo), Math.round(padding * FONT_SIZE * scale));
  return openImage(photo).extract(cropBox).jpeg().toBuffer();
}
