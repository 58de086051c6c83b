import { readCuratedContent } from '../curated/curatedContent';
import { writeImageMetrics } from '../curated/imageMetrics';
import { CONTENT_DIRECTORY } from '../directories';
import { measureImage } from '../images/measureImage';
import { consoleReporter } from '../reporter';
import { loadRequiredFiles } from '../sources/loadSources';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { sources, dailyWorks, featuredWorks, imageMetrics } =
    readCuratedContent(CONTENT_DIRECTORY);
  const works = [...dailyWorks, ...featuredWorks];
  const imageFileNames = works.map((work) => work.imageFile);
  const files = await loadRequiredFiles(sources, imageFileNames, consoleReporter);

  await consoleReporter.trackProgress('Measuring images', works.length, async (advance) => {
    for (const { id, imageFile } of works) {
      const image = files.get(imageFile);
      if (!image) throw new Error(`imageFile ${imageFile} of ${id} is not in sources.json`);
      imageMetrics[id] = await measureImage(image, { hasMargins: false });
      advance(1);
    }
  });
  writeImageMetrics(CONTENT_DIRECTORY, imageMetrics);
});
