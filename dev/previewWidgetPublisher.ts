import type { WidgetPublisher } from '../src/services/widgetPublisher';

/** A no-op, because a browser has no widgets. */
export function createPreviewWidgetPublisher(): WidgetPublisher {
  return { publishDailyWorks: async () => undefined };
}
