import sharp from 'sharp';

import {
  getWorkingSize,
  WORKING_JPEG_QUALITY,
} from '../../src/lib/page/detection/detectPageLayout';
import type { Size } from '../../src/lib/page/types';

export interface WorkingImage {
  workingJpeg: Uint8Array;
  /** The size of the source image after its EXIF orientation is applied. */
  pageSize: Size;
}

/** Prepares an image, given as a path or as a file's bytes, for detection as the app does. */
export async function createWorkingImage(source: string | Uint8Array): Promise<WorkingImage> {
  const image = sharp(source, { autoOrient: true, failOn: 'error' });
  const pageSize = (await image.metadata()).autoOrient;
  const workingJpeg = await image
    .flatten({ background: 'white' })
    .resize({ ...getWorkingSize(pageSize), fit: 'fill' })
    .jpeg({ quality: 100 * WORKING_JPEG_QUALITY })
    .toBuffer();
  return { workingJpeg, pageSize };
}
