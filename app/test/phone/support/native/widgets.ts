import { APP_ID, device } from '../device.ts';

const reload = (kind) => () => {
  device.reloaded[kind] = device.appGroups.get(`group.${APP_ID} nearestSnapshot`);
};

export const ExtensionStorage = {
  setString: (key, value, group) => device.appGroups.set(`${group} ${key}`, value),
  get: (key, group) => device.appGroups.get(`${group} ${key}`) ?? null,
  remove: (key, group) => device.appGroups.delete(`${group} ${key}`),
  reloadWidget: reload('widget'),
  reloadControls: reload('control'),
};

export const WIDGET = { widgetName: 'Nearest', widgetId: 1, width: 250, height: 120 };

export const AndroidWidget = {
  getWidgetInfo: async (name) => (name === WIDGET.widgetName ? [WIDGET] : []),
  drawWidgetById: ({ light }) => (device.widget.tree = light),
};

export const WidgetHost = {
  shareWithLauncher: () => (device.widget.sharedWithLauncher = true),
  redrawAt: (time) => (device.widget.redrawAt = time),
};
