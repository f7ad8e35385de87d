import type {
  ImageManipulator,
  ImageManipulatorContext,
  ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import { QUARTER_TURN_DEGREES } from '../../images/cropGeometry';
import { planRender, type RenderPlan } from '../../images/renderPlan';
import type { ImageEditor, RenderedImage, TemporaryFiles } from '../../images/types';
import { withResource } from '../../images/withResource';
import type { Size } from '../../page/types';
import { toRenderedImage } from './renderedImage';

function renderContext(context: ImageManipulatorContext): Promise<ImageRef> {
  return withResource(context, () => context.renderAsync());
}

function isSameSize(first: Size, second: Size): boolean {
  return first.width === second.width && first.height === second.height;
}

export function createManipulatorImageEditor(
  manipulator: Pick<typeof ImageManipulator, 'manipulate'>,
  files: TemporaryFiles,
): ImageEditor {
  async function renderImage(bitmap: ImageRef, plan: RenderPlan): Promise<RenderedImage> {
    const { crop, size, quarterTurns, format, quality } = plan;
    const context = manipulator.manipulate(bitmap);
    if (!isSameSize(crop, bitmap)) {
      context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    }
    if (!isSameSize(size, crop)) context.resize(size);
    if (quarterTurns > 0) context.rotate(quarterTurns * QUARTER_TURN_DEGREES);
    const result = await withResource(renderContext(context), (image) =>
      image.saveAsync({ format: format as SaveFormat, compress: quality }),
    );
    return toRenderedImage(files, result.uri, result);
  }

  return {
    async openImage(uri) {
      const bitmap = await renderContext(manipulator.manipulate(uri));
      const size = { width: bitmap.width, height: bitmap.height };
      return {
        ...size,
        renderImage: (options) => renderImage(bitmap, planRender(size, options)),
        release: () => bitmap.release(),
      };
    },
  };
}
