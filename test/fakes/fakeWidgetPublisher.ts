import type { Language } from '../../src/domain/language';
import type { WidgetPublisher } from '../../src/services/widgetPublisher';

export function createFakeWidgetPublisher() {
  return {
    publishDailyWorks: jest.fn<Promise<void>, [language: Language]>(async () => undefined),
  } satisfies WidgetPublisher;
}
