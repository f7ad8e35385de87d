import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface RecognitionProcess {
  url: string;
  processId: number;
  /** Stops the server, and returns everything that it wrote to stdout and stderr. */
  stop(): Promise<string>;
}

/** Runs a production entry point with `command`, without a database or a mail server. */
export async function startRecognitionProcess(
  [command, ...commandArguments]: string[],
  environment: Record<string, string> = {},
): Promise<RecognitionProcess> {
  const emptySocketDirectory = await mkdtemp(join(tmpdir(), 'wordsill-'));
  const child = spawn(command, commandArguments, {
    env: {
      NODE_ENV: 'production',
      PATH: process.env.PATH,
      PORT: '0',
      DATABASE_URL: `postgres:///wordsill?host=${emptySocketDirectory}`,
      SMTP_URL: 'smtp://unused.test',
      ...environment,
    },
  });
  const exit = once(child, 'close').finally(() => rm(emptySocketDirectory, { recursive: true }));
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => {
      output += text;
      const match = /listening at (http:[^"]+)/.exec(text);
      if (match) resolve(match[1]);
    });
    exit.then(() => reject(new Error(`server exited at start-up: ${output}`)), reject);
  });

  return {
    url,
    processId: Number(child.pid),
    async stop() {
      child.kill();
      await exit;
      return output;
    },
  };
}
