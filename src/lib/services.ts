import type { Recognizer } from './api/recognizer';
import type { Dictionary } from './dictionary/types';
import type { ImageEditor, PageImageStore, PhotoPicker, TemporaryFiles } from './images/types';
import type { SpeechService } from './phonics/speechService';
import type { ExitInterceptor } from './platform/exitInterceptor';
import type { SendQueue } from './reports/sendQueue';
import type { LocalDatabase } from './store/localDatabase';

/** Every side effect that the screens use. An entry point creates them and passes them in. */
export interface Services {
  database: LocalDatabase;
  dictionary: Dictionary;
  exitInterceptor: ExitInterceptor;
  imageEditor: ImageEditor;
  pageImages: PageImageStore;
  recognizer: Recognizer;
  sendQueue: SendQueue;
  photoPicker: PhotoPicker;
  speech: SpeechService;
  temporaryFiles: TemporaryFiles;
}
