import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { Image, Platform } from 'react-native';

import { QUARTER_TURN_DEGREES } from '../../images/cropGeometry';
import { planRender } from '../../images/renderPlan';
import type { ImageEditor, RenderedImage, RenderOptions, TemporaryFiles } from '../../images/types';
import { withResource } from '../../images/withResource';
import type { Size } from '../../page/types';

const DEFAULT_QUALITY = 0.9;

interface DecodedImage {
  source: string | ImageRef;
  size: Size;
  release(): void;
}

function renderContext(context: ImageManipulatorContext): Promise<ImageRef> {
  return withResource(context, () => context.renderAsync());
}

async function decodeImage(uri: string): Promise<DecodedImage> {
  // A browser's `ImageRef` is a PNG of the whole image, which takes seconds to encode. The browser
  // caches the decoded pixels of a URI itself.
  if (Platform.OS === 'web') {
    const size = await new Promise<Size>((resolve, reject) => {
      Image.getSize(uri, (width, height) => resolve({ width, height }), reject);
    });
    return { source: uri, size, release: () => undefined };
  }
  const bitmap = await renderContext(ImageManipulator.manipulate(uri));
  const size = { width: bitmap.width, height: bitmap.height };
  return { source: bitmap, size, release: () => bitmap.release() };
}

function isSameSize(first: Size, second: Size): boolean {
  return first.width === second.width && first.height === second.height;
}

function applyEdits(image: DecodedImage, options: RenderOptions): ImageManipulatorContext {
  const { crop, size } = planRender(image.size, options);
  const context = ImageManipulator.manipulate(image.source);
  if (!isSameSize(crop, image.size)) {
    context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
  }
  if (!isSameSize(size, crop)) context.resize(size);
  if (options.quarterTurns) context.rotate(options.quarterTurns * QUARTER_TURN_DEGREES);
  return context;
}

export function createImageEditor(files: TemporaryFiles): ImageEditor {
  async function renderImage(image: DecodedImage, options: RenderOptions): Promise<RenderedImage> {
    const bitmap = await renderContext(applyEdits(image, options));
    try {
      const { uri, width, height } = await bitmap.saveAsync({
        format: options.format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: options.quality ?? DEFAULT_QUALITY,
      });
      return {
        uri,
        width,
        height,
        readBytes: () => files.readBytes(uri),
        release: () => files.removeFile(uri),
      };
    } finally {
      // In a browser, `release` does not revoke the object URL that the bitmap holds.
      if ('uri' in bitmap) files.removeFile(String(bitmap.uri));
      bitmap.release();
    }
  }

  return {
    async openImage(uri) {
      const image = await decodeImage(uri);
      return {
        ...image.size,
        renderImage: (options) => renderImage(image, options),
        release: image.release,
      };
    },
  };
}
