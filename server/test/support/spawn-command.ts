import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

/** Runs a command as npm does, in a process of its own. `env` is its whole environment. */
export function spawnCommand(name: string, env, args: string[] = []) {
  const file = fileURLToPath(new URL(`../../src/commands/${name}.ts`, import.meta.url).href);
  const child = spawn(process.execPath, ['--import', 'tsx', file, ...args], { env });
  const printed = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (printed.stdout += text));
  child.stderr.on('data', (text) => (printed.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, printed, ended };
}
