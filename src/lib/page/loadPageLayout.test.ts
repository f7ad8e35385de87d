import { expect, test, vi } from 'vitest';

import { createWorkingImage } from '../../../scripts/inspect-page/createWorkingImage';
import { LAYOUT_VERSION } from './detection/detectPageLayout';
import { loadPageLayout } from './loadPageLayout';

const STORY_LINE_COUNT = 8;

const { workingJpeg, pageSize } = await createWorkingImage('dev/sample-pages/story.jpg');

function createRequest(cachedText = null) {
  const renderImage = vi.fn(async () => ({ readBytes: async () => workingJpeg, release() {} }));
  const pageImages = {
    readText: async () => cachedText,
    writeText: vi.fn(async (_fileName, text) => (cachedText = text)),
  };
  const { signal } = new AbortController();
  return { pageImages, imageFileName: 'page.jpg', source: { ...pageSize, renderImage }, signal };
}

test('a layout is detected once, then read from the cache', async () => {
  const request = createRequest();
  const layout = await loadPageLayout(request);
  expect(layout.lines).toHaveLength(STORY_LINE_COUNT);
  expect(await loadPageLayout(request)).toEqual(layout);
  expect(request.source.renderImage).toHaveBeenCalledOnce();
});

test.each([
  ['truncated', '{"version":'],
  ['outdated', JSON.stringify({ version: LAYOUT_VERSION - 1, layout: { ...pageSize, lines: [] } })],
])('a cache that is %s is ignored, even when it cannot be replaced', async (_name, cachedText) => {
  const request = createRequest(cachedText);
  request.pageImages.writeText.mockRejectedValue(new Error('disk is full'));
  expect((await loadPageLayout(request)).lines).toHaveLength(STORY_LINE_COUNT);
});
