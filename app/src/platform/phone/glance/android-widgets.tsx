import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { frameAt, parseSnapshot, type NearestSnapshot } from '../../../features/glance/snapshot.ts';
import { DARK, LIGHT } from '../../../ui/palette.ts';
import { AndroidWidget } from './AndroidWidget.tsx';
import { ANDROID_WIDGET, SNAPSHOT_KEY } from '../native-names.ts';

/** WidgetHostModule.kt. */
interface WidgetHost {
  shareWithLauncher: () => void;
  redrawAt: (time: number) => void;
}

const file = () => new File(Paths.document, `${SNAPSHOT_KEY}.json`);

async function show(snapshot: NearestSnapshot): Promise<void> {
  file().writeSync(JSON.stringify(snapshot));
  await requestWidgetUpdate({ widgetName: ANDROID_WIDGET, renderWidget: () => draw(snapshot) });
}

const read = () => parseSnapshot(file().exists ? file().textSync() : null);

/** Answers the system when it wants the widget drawn. Must be called while the entry loads. */
export function onAndroidWidgetDue(beforeFirstSnapshot: () => Promise<NearestSnapshot>): void {
  registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(draw(read() ?? (await beforeFirstSnapshot())));
  });
}

function draw(snapshot: NearestSnapshot) {
  const now = Date.now();
  const host = requireNativeModule<WidgetHost>('WidgetHost');
  host.shareWithLauncher();
  const next = snapshot.frames.find(({ from }) => from > now);
  if (next) host.redrawAt(next.from);

  const shown = { frame: frameAt(snapshot, now), link: snapshot.link };
  return {
    light: <AndroidWidget {...shown} palette={LIGHT} />,
    dark: <AndroidWidget {...shown} palette={DARK} />,
  };
}

export const androidWidgets = { show, read };
