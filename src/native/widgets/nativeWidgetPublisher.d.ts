import type { CatalogueSnapshot } from '../../services/catalogueSnapshot';
import type { Clock } from '../../services/clock';
import type { LogError } from '../../services/errorLog';
import type { WidgetPublisher } from '../../services/widgetPublisher';

/**
 * Registers the widget with the system and returns its publisher. Call it while the entry module
 * loads: for a widget update, Android evaluates that module without mounting the app.
 *
 * Each platform has its own file, because each widget library is linked on one platform only.
 */
export function createNativeWidgetPublisher(
  snapshot: CatalogueSnapshot,
  clock: Clock,
  logError: LogError,
): WidgetPublisher;
