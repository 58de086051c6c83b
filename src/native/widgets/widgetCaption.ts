import type { TFunction } from 'i18next';

import appIdentity from '../../domain/appIdentity.json';
import type { WorkSummary } from '../../domain/catalogue/work';
import { formatWorkByline, formatWorkTitle } from '../../i18n/workLabels';

/** iOS stores it in `UserDefaults`, which raises a native exception for null. */
export interface WidgetCaption {
  heading: string;
  title: string;
  /** Empty for an undated work without an artist. */
  byline: string;
  /** The link that a tap opens. */
  url: string;
}

/** Returns the "Open the app" caption when `work` is null. */
export function buildWidgetCaption(work: WorkSummary | null, t: TFunction): WidgetCaption {
  const path = work ? `work/${encodeURIComponent(work.id)}` : 'today';
  return {
    heading: t('widget.name'),
    title: work ? formatWorkTitle(work, t) : t('widget.openApp'),
    byline: work ? formatWorkByline(work, t) : '',
    url: `${appIdentity.linkScheme}://${path}`,
  };
}
