import { resolve } from 'node:path';
import { reasonOf } from '../reason.ts';
import { readSettings, type Settings } from '../settings.ts';

/** npm runs scripts in the project's root, and tells where the command was typed. */
export function typedPath(file: string): string {
  return resolve(process.env.INIT_CWD ?? '', file);
}

/** Runs a command with checked settings. A failure is one line and exit code 1. */
export async function runCommand(command: (settings: Settings) => Promise<void>): Promise<void> {
  try {
    await command(readSettings(process.env));
  } catch (error) {
    console.error(reasonOf(error));
    process.exitCode = 1;
  }
}
