import { createDictionary } from '../src/lib/dictionary/createDictionary';
import { createServer, type ServerDependencies } from './createServer';
import { createSmtpMailer } from './mail/smtpMailer';
import { createRecognitionService } from './recognition/createRecognitionService';

export interface RunningServer {
  url: string;
  /** Finishes the requests in progress, then releases every dependency. */
  close(): Promise<void>;
}

/** Creates the dependencies that are the same for every entry point, and listens. */
export async function startServer(
  options: Pick<ServerDependencies, 'config' | 'deliveryStore' | 'webDirectory'>,
): Promise<RunningServer> {
  const { config, deliveryStore } = options;
  const recognitionService = await createRecognitionService(config.RECOGNITION_THREADS);
  const server = await createServer({
    ...options,
    dictionary: createDictionary(),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    recognitionService,
  });

  return {
    url: await server.listen({ host: config.HOST, port: config.PORT }),
    async close() {
      await server.close();
      await recognitionService.close();
      await deliveryStore.close();
    },
  };
}
