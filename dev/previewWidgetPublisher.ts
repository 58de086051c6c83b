import type { WidgetPublisher } from '../src/services/widgetPublisher';

/** A browser has no home screen. */
export function createPreviewWidgetPublisher(): WidgetPublisher {
  return { publishDailyWorks: async () => undefined };
}
