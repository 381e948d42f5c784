import closeWithGrace from 'close-with-grace';
import { createLog } from '../log.ts';
import { startServer } from '../server.ts';
import { runCommand } from './run-command.ts';

await runCommand(async (settings) => {
  const log = createLog(settings.logLevel);
  const server = await startServer(settings, log);
  closeWithGrace({ logger: log }, async ({ signal, err }) => {
    if (err) log.fatal({ err }, 'Stopping after an unexpected error');
    else log.info({ signal }, 'Stopping');
    await server.stop();
  });
});
