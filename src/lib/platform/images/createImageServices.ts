import { Platform } from 'react-native';

import type { Services } from '../../services';
import { cacheFiles } from './cacheFiles';
import { createFileImageStore } from './fileImageStore';
import { createImageEditor } from './imageEditor';
import { createIndexedDbImageStore } from './indexedDbImageStore';
import { objectUrlFiles } from './objectUrlFiles';

type ImageServices = Pick<Services, 'imageEditor' | 'pageImages' | 'temporaryFiles'>;

/** expo-file-system has no browser implementation, so storage has an adapter for each platform. */
export function createImageServices(): ImageServices {
  const isBrowser = Platform.OS === 'web';
  const temporaryFiles = isBrowser ? objectUrlFiles : cacheFiles;
  return {
    imageEditor: createImageEditor(temporaryFiles),
    pageImages: isBrowser ? createIndexedDbImageStore() : createFileImageStore(),
    temporaryFiles,
  };
}
