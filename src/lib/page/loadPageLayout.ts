import { z } from 'zod';

import { getLayoutFileName } from '../images/pageFileNames';
import type { PageImageStore, SourceImage } from '../images/types';
import { withResource } from '../images/withResource';
import {
  detectPageLayout,
  getWorkingSize,
  LAYOUT_VERSION,
  WORKING_JPEG_QUALITY,
} from './detection/detectPageLayout';
import type { PageLayout } from './types';

const sizeSchema = z.object({ width: z.number(), height: z.number() });
const boxSchema = sizeSchema.extend({ x: z.number(), y: z.number() });
const lineSchema = z.object({
  box: boxSchema,
  words: z.array(z.object({ box: boxSchema })).min(1),
  slope: z.number(),
  bottomY: z.number(),
  textHeight: z.number(),
  blockIndex: z.int(),
});
const cacheSchema = z.object({
  version: z.literal(LAYOUT_VERSION),
  layout: sizeSchema.extend({ lines: z.array(lineSchema) }),
});

/** Has no lines while detection `isPending`, and after it has failed. */
export interface ViewerLayout extends PageLayout {
  isPending?: boolean;
}

interface LayoutRequest {
  pageImages: Pick<PageImageStore, 'readText' | 'writeText'>;
  imageFileName: string;
  source: SourceImage;
  signal: AbortSignal;
}

/** Returns the layout cached with the image, or detects and caches it. */
export async function loadPageLayout(request: LayoutRequest): Promise<PageLayout> {
  const { pageImages, source, signal } = request;
  const fileName = getLayoutFileName(request.imageFileName);
  const cachedLayout = await pageImages
    .readText(fileName)
    .then((text) => (text === null ? null : cacheSchema.parse(JSON.parse(text)).layout))
    .catch(() => null);
  if (cachedLayout) return cachedLayout;

  const workingJpeg = await withResource(
    source.renderImage({ size: getWorkingSize(source), quality: WORKING_JPEG_QUALITY }),
    (image) => image.readBytes(),
  );
  const layout = await detectPageLayout(workingJpeg, source, signal);
  // On a full disk the page is simply analyzed again next time.
  pageImages
    .writeText(fileName, JSON.stringify({ version: LAYOUT_VERSION, layout }))
    .catch(() => undefined);
  return layout;
}
