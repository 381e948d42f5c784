import { createThrowawayDatabase } from '@changing-table/dev/postgres';
import { reasonOf } from '@changing-table/server/reason';
import { findChromium } from './chromium.ts';
import { buildWebApp } from './web-app.ts';

/** What is missing gets one line here, not a stack trace in every test. */
export default async function globalSetup() {
  try {
    findChromium();
    await (await createThrowawayDatabase()).drop();
    await buildWebApp();
  } catch (error) {
    console.error(reasonOf(error));
    process.exit(1);
  }
}
