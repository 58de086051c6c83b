import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createNativePdfExporter } from './nativePdfExporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const DOCUMENT = { title: 'Ice', html: '<p>Ice</p>' };
const pdfExporter = createNativePdfExporter();

function getFirstSharedFile() {
  return new File(jest.mocked(shareAsync).mock.calls[0][0]);
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'rendered.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});
afterEach(() => jest.useRealTimers());

describe('sharePdf', () => {
  it('renders A4 instead of the default US Letter', async () => {
    await pdfExporter.sharePdf(DOCUMENT);

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ width: 595, height: 842 }),
    );
  });

  it("overrides the phone's text size", async () => {
    await pdfExporter.sharePdf(DOCUMENT);

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
  });

  it('keeps the shared file readable after the sheet closes', async () => {
    await pdfExporter.sharePdf(DOCUMENT);

    expect(await getFirstSharedFile().text()).toBe(DOCUMENT.html);
  });

  it('deletes the previously shared file', async () => {
    await pdfExporter.sharePdf(DOCUMENT);

    await pdfExporter.sharePdf({ ...DOCUMENT, title: 'Snow' });

    expect(getFirstSharedFile().exists).toBe(false);
  });

  it.each([
    ['Über die Pässe', 'Über-die-Pässe.pdf'],
    ['../100% ice: why?', '100-ice-why.pdf'],
    ['❄️', 'PDF.pdf'],
    ['a'.repeat(80), `${'a'.repeat(60)}.pdf`],
  ])('names the file of "%s" %s', async (title, expectedName) => {
    await pdfExporter.sharePdf({ ...DOCUMENT, title });

    expect(getFirstSharedFile().name).toBe(expectedName);
  });

  it('rejects when the renderer does not settle within 60 seconds', async () => {
    jest.useFakeTimers();
    jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => undefined));

    const result = pdfExporter.sharePdf(DOCUMENT);
    jest.advanceTimersByTime(60_000);

    await expect(result).rejects.toThrow('timed out');
  });
});

it('has page margins in CSS only on Android', () => {
  expect(pdfExporter.pageCss.includes('margin')).toBe(Platform.OS === 'android');
});
