import { reasonOf } from '../reason.ts';
import { readSettings, type Settings } from '../settings.ts';

/** Runs a command with checked settings. A failure is one line and exit code 1. */
export async function runCommand(command: (settings: Settings) => Promise<void>): Promise<void> {
  try {
    await command(readSettings(process.env));
  } catch (error) {
    console.error(reasonOf(error));
    process.exitCode = 1;
  }
}
