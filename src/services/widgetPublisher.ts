import type { Language } from '../domain/language';

export interface WidgetPublisher {
  /** Makes the home screen widget show the daily work in `language`, now and on the coming days. */
  publishDailyWorks(language: Language): Promise<void>;
}
