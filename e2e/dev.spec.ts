import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { authorise, button, choose } from './support/contributor.ts';
import { test as base, expect } from './support/fixtures.ts';

function spawnDev(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: new URL('..', import.meta.url),
    env: {
      ...process.env,
      FORCE_COLOR: undefined,
      HOST: '',
      PORT: '0',
      SAMPLE_DATA: 'generated',
      ...settings,
    },
  });
  const run = { child, output: '', exit: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (run.output += text));
  return run;
}

const test = base.extend<{ runDev: typeof spawnDev }>({
  async runDev({}, use) {
    let run: ReturnType<typeof spawnDev> | undefined;
    await use((settings) => (run = spawnDev(settings)));
    run?.child.kill();
    await run?.exit;
  },
});

test('npm run dev shows the sample at one address, takes an answer, and stops on Ctrl-C', async ({
  page,
  runDev,
}) => {
  test.setTimeout(600_000);
  const dev = runDev({});
  await expect
    .poll(() => dev.output.includes('Ctrl-C') || dev.child.exitCode, { timeout: 0 })
    .toBeTruthy();
  const addresses = dev.output.match(/http:\/\/\S+/g) ?? [];
  expect(addresses, dev.output).toHaveLength(1);

  await page.goto(addresses[0]!);
  await expect(page.getByText('Sample data')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Nearest table' })).toContainText('Route');

  await button(page, /, Room not recorded$/)
    .first()
    .press('Enter');
  await button(page, 'Answer room').click();
  await authorise(page);
  await choose(page, "Men's restroom");
  await button(page, 'Submit').click();
  await expect(button(page, 'Submit')).toBeHidden();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Mine' }).click();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  await button(page, /Show tools/).click();
  await button(page, 'Deny').click();
  await page.getByRole('tab', { name: 'Nearest' }).click();
  await expect(page.getByText('Where should we look?')).toBeVisible();

  await page.close();
  dev.child.kill('SIGINT');
  expect(await dev.exit).toBe(0);
  await expect(fetch(addresses[0]!)).rejects.toThrow();
});

test('npm run dev says in one line that its port is taken', async ({ runDev, lines }) => {
  const dev = runDev({ PORT: lines.server.port });

  expect(await dev.exit).toBe(1);
  expect(dev.output).toMatch(/^Port \d+ is taken: .* set PORT to another\.\n$/);
});

test('npm run dev says in one line that PostgreSQL is missing', async ({ runDev }) => {
  const nowhere = encodeURIComponent(test.info().outputDir);
  const dev = runDev({ DATABASE_URL: `postgres://nobody@${nowhere}/postgres` });

  expect(await dev.exit).toBe(1);
  expect(dev.output).toMatch(/^Cannot reach PostgreSQL .* start PostgreSQL .*\n$/);
});
