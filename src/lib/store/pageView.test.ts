import { expect, test } from 'vitest';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { WHOLE_PAGE_ZOOM } from '../page/viewTransform';
import { getPageView, updatePageView } from './pageView';

const page = { id: 'page', studentId: 'mia', localUri: 'first.jpg' };
const changes = {
  isTrackerOn: true,
  guide: { edge: { x: 500, y: 300, slope: 0.1 }, pointer: { x: 900, y: 320 } },
  zoom: { factor: 2, center: { x: 0.25, y: 0.5 } },
};

test('each page remembers its own line, zoom and tools after a restart', () => {
  const { database, values } = createTestDatabase();
  updatePageView(database, page, changes);
  const restartedDatabase = createTestDatabase(values).database;
  expect(getPageView(restartedDatabase, page)).toMatchObject(changes);
  expect(getPageView(restartedDatabase, { ...page, id: 'other' }).isTrackerOn).toBe(false);
});

test('rotating a page forgets its line and zoom, and keeps its tools', () => {
  const { database } = createTestDatabase();
  updatePageView(database, page, changes);
  expect(getPageView(database, { ...page, localUri: 'rotated.jpg' })).toMatchObject({
    isTrackerOn: true,
    guide: null,
    zoom: WHOLE_PAGE_ZOOM,
  });
});
