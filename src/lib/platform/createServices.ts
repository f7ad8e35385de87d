import { randomUUID } from 'expo-crypto';

import { createDictionary } from '../dictionary/createDictionary';
import { createSpeechService } from '../phonics/speechService';
import type { Services } from '../services';
import { createLocalDatabase } from '../store/localDatabase';
import { openSettingsStore } from '../store/settings';
import { reportStorageFault } from '../store/storageFaults';
import { clipPlayer } from './clipPlayer';
import { createExitInterceptor } from './exitInterceptor';
import { createImageServices } from './images/createImageServices';
import { createMmkvStorage } from './mmkvStorage';
import { speechEngine } from './speechEngine';

export function createServices(): Services {
  const database = createLocalDatabase({
    storage: createMmkvStorage(),
    createId: randomUUID,
    getCurrentTime: () => new Date(),
    reportFault: reportStorageFault,
  });
  return {
    ...createImageServices(),
    database,
    dictionary: createDictionary(),
    exitInterceptor: createExitInterceptor(),
    speech: createSpeechService({
      engine: speechEngine,
      clipPlayer,
      getSettings: () => openSettingsStore(database).getValue(),
    }),
  };
}
