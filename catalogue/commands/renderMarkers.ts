import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { renderMarkerImages } from '../map/renderMarkerImages';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/map');

runCommand(async () => {
  for (const [imageName, png] of await renderMarkerImages()) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${imageName}.png`), png);
  }
});
