import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * Runs the script that `createScript` returns and returns its output. `workDirectory` holds the
 * script's input files and is removed afterwards.
 */
export function runPraat(createScript: (workDirectory: string) => string[]): string {
  const workDirectory = mkdtempSync(join(tmpdir(), 'wordsill-praat-'));
  try {
    const scriptPath = join(workDirectory, 'script.praat');
    writeFileSync(scriptPath, createScript(workDirectory).join('\n'));
    return execFileSync('praat', ['--run', '--no-pref-files', scriptPath], { encoding: 'utf8' });
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
}
