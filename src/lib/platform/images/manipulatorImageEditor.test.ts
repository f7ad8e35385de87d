import { expect, test } from 'vitest';

import { createManipulatorImageEditor } from './manipulatorImageEditor';

/** Records the calls that reach expo-image-manipulator, and the native objects not yet released. */
function createRecordedEditor(failingMethod?: string) {
  const calls = [];
  const liveObjects = new Set();

  function createNativeObject(properties) {
    const object = { ...properties, release: () => liveObjects.delete(object) };
    if (failingMethod in object) object[failingMethod] = () => Promise.reject(new Error('failed'));
    liveObjects.add(object);
    return object;
  }

  const recordCall = (name, result?) => (argument) => {
    calls.push([name, argument]);
    return result;
  };
  const saveAsync = recordCall('save', { uri: 'file:///result.jpg', width: 1, height: 1 });
  const manipulate = () =>
    createNativeObject({
      crop: recordCall('crop'),
      resize: recordCall('resize'),
      rotate: recordCall('rotate'),
      renderAsync: async () => createNativeObject({ width: 400, height: 300, saveAsync }),
    });
  const editor = createManipulatorImageEditor({ manipulate }, { removeFile: recordCall('remove') });
  return { editor, calls, liveObjects };
}

test('renderImage crops to whole pixels inside the image, then resizes and rotates', async () => {
  const { editor, calls, liveObjects } = createRecordedEditor();
  const source = await editor.openImage('file:///photo.heic');
  const crop = { x: 199.6, y: -5, width: 300, height: 105 };

  const image = await source.renderImage({ crop, maxSide: 100, quarterTurns: 3, quality: 0.5 });
  image.release();
  source.release();

  expect(calls).toEqual([
    ['crop', { originX: 200, originY: 0, width: 200, height: 100 }],
    ['resize', { width: 100, height: 50 }],
    ['rotate', 270],
    ['save', { format: 'jpeg', compress: 0.5 }],
    ['remove', 'file:///result.jpg'],
  ]);
  expect(liveObjects.size).toBe(0);
});

test.each(['renderAsync', 'saveAsync'])('no native object leaks when %s fails', async (method) => {
  const { editor, liveObjects } = createRecordedEditor(method);

  const pendingImage = editor
    .openImage('file:///photo.jpg')
    .then((source) => source.renderImage({}).finally(source.release));

  await expect(pendingImage).rejects.toThrow('failed');
  expect(liveObjects.size).toBe(0);
});
