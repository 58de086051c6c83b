import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../directories';
import { renderMarkerImages } from '../map/renderMarkerImages';
import { runCommand } from './runCommand';

const MARKER_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/map');

runCommand(async () => {
  for (const [imageName, png] of await renderMarkerImages()) {
    writeFileSync(path.join(MARKER_DIRECTORY, `${imageName}.png`), png);
  }
});
