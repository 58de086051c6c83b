import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { getDailyWork } from '../../domain/catalogue/dailyWork';
import type { WorkDetail } from '../../domain/catalogue/work';
import { selectLanguage, type Language } from '../../domain/language';
import { getZurichDate } from '../../domain/time/zurichTime';
import { createI18n } from '../../i18n/createI18n';
import type { CatalogueSnapshot } from '../../services/catalogueSnapshot';
import type { Clock } from '../../services/clock';
import type { LogError } from '../../services/errorLog';
import type { WidgetPublisher } from '../../services/widgetPublisher';
import { DailyWorkWidget } from './DailyWorkWidget.android';
import { buildWidgetCaption } from './widgetCaption';
import { WIDGET_NAME } from './widgetName';

/** The headless task can run during a migration or an import, so it opens neither database. */
function getLanguageFile(): File {
  return new File(Paths.document, 'widget-language.txt');
}

function getDeviceLanguage(): Language {
  return selectLanguage(getLocales().map((locale) => locale.languageTag));
}

async function readPublishedLanguage(): Promise<Language> {
  const file = getLanguageFile();
  return file.exists ? selectLanguage([await file.text()]) : getDeviceLanguage();
}

export function createNativeWidgetPublisher(
  { dailyWorks, images }: CatalogueSnapshot,
  clock: Clock,
  logError: LogError,
): WidgetPublisher {
  function getCurrentWork(): WorkDetail {
    return getDailyWork(dailyWorks, getZurichDate(clock.getCurrentTime()));
  }

  function buildWidget(
    work: WorkDetail | null,
    language: Language,
    widgetInfo: WidgetInfo,
  ): WidgetRepresentation {
    const caption = buildWidgetCaption(work, createI18n(language).t);
    const props = { caption, image: work ? images[work.id] : undefined, widgetInfo };
    return {
      light: <DailyWorkWidget {...props} colourScheme="light" />,
      dark: <DailyWorkWidget {...props} colourScheme="dark" />,
    };
  }

  // The library ignores `renderWidget` for a deleted widget, and handles a tap natively.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    try {
      renderWidget(buildWidget(getCurrentWork(), await readPublishedLanguage(), widgetInfo));
    } catch (error) {
      logError('updateWidget', error);
      renderWidget(buildWidget(null, getDeviceLanguage(), widgetInfo));
    }
  });

  return {
    async publishDailyWorks(language) {
      getLanguageFile().write(language);
      const work = getCurrentWork();
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => buildWidget(work, language, widgetInfo),
      });
    },
  };
}
