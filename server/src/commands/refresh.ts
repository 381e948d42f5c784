import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { openDatabase } from '../database/open-database.ts';
import { createLog } from '../log.ts';
import { refresh } from '../mirror/refresh.ts';
import { runCommand } from './run-command.ts';

await runCommand(async (settings) => {
  const { values } = parseArgs({
    options: { force: { type: 'boolean' }, file: { type: 'string' } },
  });
  // npm runs a script in the project's root, wherever it was called from.
  const file = values.file && resolve(process.env.INIT_CWD ?? '', values.file);

  const log = createLog('warn');
  const pool = await openDatabase(settings.databaseUrl, log);
  try {
    const { source, tables, changed } = await refresh({ pool, log, settings }, { ...values, file });
    console.log(`Refreshed from ${source}. Tables: ${tables}. Changed: ${changed}.`);
  } finally {
    await pool.end();
  }
});
