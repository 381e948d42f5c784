import { parseArgs } from 'node:util';
import { openDatabase } from '../database/open-database.ts';
import { createLog } from '../log.ts';
import { refresh } from '../mirror/refresh.ts';
import { runCommand, typedPath } from './run-command.ts';

await runCommand(async (settings) => {
  const { values } = parseArgs({
    options: { force: { type: 'boolean' }, file: { type: 'string' } },
  });
  const file = values.file && typedPath(values.file);

  const log = createLog('warn');
  const pool = await openDatabase(settings.databaseUrl, log);
  try {
    const { source, tables, changed } = await refresh({ pool, log, settings }, { ...values, file });
    console.log(`Refreshed from ${source}. Tables: ${tables}. Changed: ${changed}.`);
  } finally {
    await pool.end();
  }
});
