import { Archive, Castle, Church, House, Landmark, Shovel } from 'lucide-static';
import sharp from 'sharp';

import { PLACE_CATEGORIES, type PlaceCategory } from '../../src/domain/catalogue/place';
import {
  CATEGORY_COLOURS,
  CLUSTER_THRESHOLDS,
  getCategoryImageName,
  getNumberImageName,
  getThresholdImageName,
  MARKER_NUMBERS,
  MARKER_PIXEL_RATIO,
} from '../../src/domain/map/markerImages';

/** The SVG equivalents of `PLACE_CATEGORY_ICONS`. */
const CATEGORY_ICON_SVGS: Record<PlaceCategory, string> = {
  townscape: House,
  museum: Landmark,
  castle: Castle,
  monastery: Church,
  archive: Archive,
  archaeology: Shovel,
};

const NUMBER_DISC_COLOUR = '#141414';
const DOTS_PER_INCH = 72 * MARKER_PIXEL_RATIO;

/** Centres `content` on a disc with a white stroke. `diameter` is in points. */
function renderDisc(diameter: number, colour: string, content: Buffer): Promise<Buffer> {
  const radius = diameter / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${diameter}" height="${diameter}">
    <circle cx="${radius}" cy="${radius}" r="${radius - 1.5}" fill="${colour}" stroke="white" stroke-width="2"/>
  </svg>`;
  return sharp(Buffer.from(svg), { density: DOTS_PER_INCH })
    .composite([{ input: content }])
    .png()
    .toBuffer();
}

async function renderCategoryMarker(category: PlaceCategory): Promise<Buffer> {
  const iconSvg = CATEGORY_ICON_SVGS[category].replace('currentColor', 'white');
  const icon = await sharp(Buffer.from(iconSvg))
    .resize(19 * MARKER_PIXEL_RATIO)
    .png()
    .toBuffer();
  return renderDisc(37, CATEGORY_COLOURS[category], icon);
}

async function renderLabelMarker(label: string, diameter: number): Promise<Buffer> {
  const text = {
    text: `<span foreground="white">${label}</span>`,
    font: 'Inter SemiBold 13',
    fontfile: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
    dpi: DOTS_PER_INCH,
    rgba: true,
  };
  return renderDisc(diameter, NUMBER_DISC_COLOUR, await sharp({ text }).png().toBuffer());
}

/** Returns the PNG data of every map marker, by image name. */
export async function renderMarkerImages(): Promise<Map<string, Buffer>> {
  const images = new Map<string, Buffer>();
  for (const category of PLACE_CATEGORIES) {
    images.set(getCategoryImageName(category), await renderCategoryMarker(category));
  }
  for (const markerNumber of MARKER_NUMBERS) {
    images.set(getNumberImageName(markerNumber), await renderLabelMarker(`${markerNumber}`, 32));
  }
  for (const threshold of CLUSTER_THRESHOLDS) {
    const diameter = threshold < 100 ? 40 : 48;
    images.set(
      getThresholdImageName(threshold),
      await renderLabelMarker(`${threshold}+`, diameter),
    );
  }
  return images;
}
