import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { Services } from '../../services';
import { cacheFiles } from './cacheFiles';
import { canvasImageEditor } from './canvasImageEditor';
import { createFileImageStore } from './fileImageStore';
import { createIndexedDbImageStore } from './indexedDbImageStore';
import { createManipulatorImageEditor } from './manipulatorImageEditor';
import { objectUrlFiles } from './objectUrlFiles';

type ImageServices = Pick<Services, 'imageEditor' | 'pageImages' | 'temporaryFiles'>;

export function createImageServices(): ImageServices {
  if (Platform.OS === 'web') {
    return {
      imageEditor: canvasImageEditor,
      pageImages: createIndexedDbImageStore(),
      temporaryFiles: objectUrlFiles,
    };
  }
  return {
    imageEditor: createManipulatorImageEditor(ImageManipulator, cacheFiles),
    pageImages: createFileImageStore(),
    temporaryFiles: cacheFiles,
  };
}
