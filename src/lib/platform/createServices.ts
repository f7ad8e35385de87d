import { randomUUID } from 'expo-crypto';

import { createApiClient } from '../api/client';
import { createMailApi } from '../api/mailApi';
import { createHttpRecognizer } from '../api/recognizer';
import { createDictionary } from '../dictionary/createDictionary';
import { createSpeechService } from '../phonics/speechService';
import type { Services } from '../services';
import { createLocalDatabase } from '../store/localDatabase';
import { openSettingsStore } from '../store/settings';
import { reportStorageFault } from '../store/storageFaults';
import { getBackendUrl } from './backendUrl';
import { clipPlayer } from './clipPlayer';
import { createExitInterceptor } from './exitInterceptor';
import { createImageServices } from './images/createImageServices';
import { createPhotoPicker } from './images/photoPicker';
import { createMmkvStorage } from './mmkvStorage';
import { speechEngine } from './speechEngine';
import { startSendQueue } from './startSendQueue';

export function createServices(): Services {
  const database = createLocalDatabase({
    storage: createMmkvStorage(),
    createId: randomUUID,
    getCurrentTime: () => new Date(),
    reportFault: reportStorageFault,
  });
  const apiClient = createApiClient(getBackendUrl());
  const imageServices = createImageServices();
  return {
    ...imageServices,
    database,
    dictionary: createDictionary(),
    exitInterceptor: createExitInterceptor(),
    recognizer: createHttpRecognizer(apiClient, imageServices.temporaryFiles),
    sendQueue: startSendQueue(database, createMailApi(apiClient)),
    photoPicker: createPhotoPicker(database),
    speech: createSpeechService({
      engine: speechEngine,
      clipPlayer,
      getSettings: () => openSettingsStore(database).getValue(),
    }),
  };
}
