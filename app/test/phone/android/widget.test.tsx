import { screen, waitFor } from '@testing-library/react-native';
import { setClockAhead } from '../support/clock.ts';
import { device } from '../support/device.ts';
import { WIDGET } from '../support/native/widgets.ts';
import { launch, quit, registered, start } from '../support/phone.tsx';
import { PLACES, storedSnapshot, untilStored } from '../support/snapshot.ts';

const partsOf = (tree) => [tree, ...tree.children.flatMap(partsOf)];
const texts = () => partsOf(device.widget.tree).flatMap(({ props }) => props.text || []);
const hasTick = () => partsOf(device.widget.tree).some(({ type }) => type === 'SvgWidget');

const redraw = () =>
  registered.headlessTasks.RNWidgetBackgroundTask({ ...WIDGET, widgetAction: 'WIDGET_UPDATE' });

async function findAndQuit() {
  await start(PLACES);
  await untilStored({ name: 'Café Linde', distanceM: 300, colour: 'green' });
  await waitFor(() => expect(texts()).toContain('Café Linde'));
  await quit();
}

test('check 11: the widget shows the name and distance, and its tap opens the detail from cold', async () => {
  await findAndQuit();
  expect(texts()).toEqual([
    '300 m',
    'Café Linde',
    'Dads can reach it · Unisex/family restroom',
    expect.stringMatching(/^As of \d+:\d\d$/),
  ]);
  expect(hasTick()).toBe(true);
  expect(device.widget.sharedWithLauncher).toBe(true);

  const { clickAction, clickActionData } = device.widget.tree.props;
  expect(clickAction).toBe('OPEN_URI');
  await launch(clickActionData.uri);
  await screen.findByRole('heading', { name: 'Café Linde' });
});

test('after 15 minutes the widget is redrawn as out of date, with no tick', async () => {
  await findAndQuit();
  expect(device.widget.redrawAt).toBe(Date.parse(storedSnapshot().computedAt) + 15 * 60_000);

  setClockAhead(15 * 60_000);
  await redraw();
  expect(texts().at(-1)).toMatch(/^Out of date · As of /);
  expect(hasTick()).toBe(false);
});

test('a widget that is added before the first launch says what to do', async () => {
  await redraw();
  expect(texts()).toEqual(['Not ready yet', 'Open the app to load the tables.']);
  expect(device.requests).toEqual([]);
});

test("the launcher's shortcut opens the table while it is fresh, and Nearest after that", async () => {
  await findAndQuit();
  await launch('changingtable://glance');
  await screen.findByRole('heading', { name: 'Café Linde' });
  await quit();

  setClockAhead(15 * 60_000);
  device.locationOn = false;
  await launch('changingtable://glance');
  await screen.findByRole('heading', { name: 'Nearest' });
});
