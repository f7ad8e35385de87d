import { rotateSize } from '../../images/cropGeometry';
import { planRender, type RenderPlan } from '../../images/renderPlan';
import type { ImageEditor, RenderedImage } from '../../images/types';
import { objectUrlFiles, readBlob } from './objectUrlFiles';
import { toRenderedImage } from './renderedImage';

async function renderImage(bitmap: ImageBitmap, plan: RenderPlan): Promise<RenderedImage> {
  const { crop, size, quarterTurns, format, quality } = plan;
  const { width, height } = rotateSize(size, quarterTurns);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`cannot create a canvas of ${width} × ${height} pixels`);
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.rotate((quarterTurns * Math.PI) / 2);
  context.translate(-size.width / 2, -size.height / 2);
  context.drawImage(bitmap, crop.x, crop.y, crop.width, crop.height, 0, 0, size.width, size.height);
  const blob = await context.canvas.convertToBlob({ type: `image/${format}`, quality });
  return toRenderedImage(objectUrlFiles, URL.createObjectURL(blob), { width, height });
}

/**
 * In a browser, expo-image-manipulator decodes the whole page again for every crop, and resizes in
 * JavaScript on the main thread. A bitmap is decoded once, on another thread.
 */
export const canvasImageEditor: ImageEditor = {
  async openImage(uri) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const size = { width: bitmap.width, height: bitmap.height };
    return {
      ...size,
      renderImage: (options) => renderImage(bitmap, planRender(size, options)),
      release: () => bitmap.close(),
    };
  },
};
