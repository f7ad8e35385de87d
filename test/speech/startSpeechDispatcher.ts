import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { accessSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { vi } from 'vitest';

const START_TIMEOUT_MS = 30_000;

/**
 * Starts a private speech-dispatcher with eSpeak NG, playing in real time into a PulseAudio null
 * sink. A process that is given `environment` speaks through it.
 */
export async function startSpeechDispatcher() {
  const directory = mkdtempSync(join(tmpdir(), 'wordsill-speech-'));
  const audioSocket = join(directory, 'audio.sock');
  const speechSocket = join(directory, 'speech.sock');
  const environment = {
    PATH: process.env.PATH,
    HOME: directory,
    XDG_RUNTIME_DIR: directory,
    PULSE_SERVER: `unix:${audioSocket}`,
    SPEECHD_ADDRESS: `unix_socket:${speechSocket}`,
  };
  const daemons: ChildProcess[] = [];

  async function startDaemon(command: string, commandArguments: string[], socketPath: string) {
    const daemon = spawn(command, commandArguments, { env: environment, stdio: 'ignore' });
    await once(daemon, 'spawn');
    daemons.unshift(daemon);
    await vi.waitFor(() => accessSync(socketPath), START_TIMEOUT_MS);
  }

  async function close() {
    for (const daemon of daemons) {
      if (daemon.kill()) await once(daemon, 'exit');
    }
    rmSync(directory, { recursive: true });
  }

  writeFileSync(
    join(directory, 'speechd.conf'),
    `AudioOutputMethod "pulse"
AddModule "espeak-ng" "sd_espeak-ng" "/etc/speech-dispatcher/modules/espeak-ng.conf"`,
  );
  try {
    await startDaemon(
      'pulseaudio',
      [
        '-n',
        '--exit-idle-time=-1',
        '--load=module-null-sink norewinds=1',
        `--load=module-native-protocol-unix socket=${audioSocket}`,
      ],
      audioSocket,
    );
    await startDaemon(
      'speech-dispatcher',
      ['--run-single', '--timeout=0', `--config-dir=${directory}`, `--socket-path=${speechSocket}`],
      speechSocket,
    );
  } catch (error) {
    await close();
    throw error;
  }
  return { environment, close };
}
