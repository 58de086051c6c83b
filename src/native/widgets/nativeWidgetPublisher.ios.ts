import { Mutex } from 'async-mutex';
import { Asset } from 'expo-asset';
import { Directory, File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';

import type { WorkDetail } from '../../domain/catalogue/work';
import type { Language } from '../../domain/language';
import { createI18n } from '../../i18n/createI18n';
import type { CatalogueSnapshot } from '../../services/catalogueSnapshot';
import type { Clock } from '../../services/clock';
import type { WidgetPublisher } from '../../services/widgetPublisher';
import { DailyWorkWidget } from './DailyWorkWidget.ios';
import { buildWidgetTimeline } from './timeline';
import { buildWidgetCaption } from './widgetCaption';
import { WIDGET_NAME } from './widgetName';

/** `widgetsDirectory` is typed as a string, but is null in a build without the app group. */
function createImageDirectory(): Directory {
  if (!widgetsDirectory) throw new Error('widgetsDirectory is null: the app group is unavailable');
  const directory = new Directory(widgetsDirectory, WIDGET_NAME);
  directory.create({ idempotent: true });
  return directory;
}

function deleteUnreferencedImages(directory: Directory, referencedUris: string[]): void {
  // iOS can list a `/var` path as `/private/var`, so only the names are comparable.
  const referencedNames = referencedUris.map((uri) => new File(uri).name);
  for (const file of directory.list()) {
    if (!referencedNames.includes(file.name)) file.delete();
  }
}

export function createNativeWidgetPublisher(
  { dailyWorks, images }: CatalogueSnapshot,
  clock: Clock,
): WidgetPublisher {
  const widget = createWidget(WIDGET_NAME, DailyWorkWidget);
  const mutex = new Mutex();

  /** The widget runs in an extension, which can read only the files of the app group. */
  async function copyThumbnail(work: WorkDetail, directory: Directory): Promise<string> {
    const image = images[work.id];
    if (!image) return '';
    const file = new File(directory, `${work.id}.jpg`);
    if (!file.exists) {
      const { localUri } = await Asset.fromModule(image.thumbnail).downloadAsync();
      if (!localUri) throw new Error(`Thumbnail of ${work.id} has no localUri after downloadAsync`);
      await new File(localUri).copy(file);
    }
    return file.uri;
  }

  async function publishTimeline(language: Language): Promise<void> {
    const { t } = createI18n(language);
    const directory = createImageDirectory();
    const timeline = buildWidgetTimeline(dailyWorks, clock.getCurrentTime());
    const entries = [];
    for (const { startTime, work, hasImage } of timeline) {
      const imageUri = work && hasImage ? await copyThumbnail(work, directory) : '';
      entries.push({ date: startTime, props: { ...buildWidgetCaption(work, t), imageUri } });
    }
    widget.updateTimeline(entries);
    const imageUris = entries.map(({ props }) => props.imageUri).filter(Boolean);
    deleteUnreferencedImages(directory, imageUris);
  }

  return { publishDailyWorks: (language) => mutex.runExclusive(() => publishTimeline(language)) };
}
