import type { WidgetInfo } from 'react-native-android-widget';

const WIDGET_INFO = { widgetName: 'DailyWork', widgetId: 7, width: 320, height: 150 };

export const iosWidgetModule = {
  widgetsDirectory: 'file:///app-group/ExpoWidgets/',
  updateTimeline: jest.fn(),
};

/** A home screen with one widget. */
export const androidWidgetModule = {
  getWidgetInfo: async (name: string) => (name === WIDGET_INFO.widgetName ? [WIDGET_INFO] : []),
  drawWidgetById: jest.fn(),
};

export const headlessTaskProviders = new Map();

/** Runs the headless task as Android does for a widget event. */
export function runWidgetTask(widgetAction: string, widgetInfo: Partial<WidgetInfo> = {}) {
  const runTask = headlessTaskProviders.get('RNWidgetBackgroundTask')();
  return runTask({ ...WIDGET_INFO, ...widgetInfo, widgetAction });
}
