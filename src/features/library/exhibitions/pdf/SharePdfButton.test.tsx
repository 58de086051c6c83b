import { screen, waitFor } from '@testing-library/react-native';

import { buildExhibition } from '../../../../../test/builders/libraryBuilders';
import { doubleTapControl, renderWithLibrary } from '../../../../../test/controls/libraryControls';
import { pressControl } from '../../../../../test/renderApp';

async function renderExhibition() {
  const exhibitions = [buildExhibition({ workIds: ['nb-1'] })];
  const { services } = await renderWithLibrary('library/exhibitions/exhibition-1', { exhibitions });
  return services;
}

async function waitForExport(expectedCall) {
  await waitFor(() => expect(expectedCall).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Share as PDF' });
}

describe('Share as PDF', () => {
  it('shares a document with inline images', async () => {
    const { pdfExporter } = await renderExhibition();

    await pressControl('Share as PDF');
    await waitForExport(pdfExporter.sharePdf);

    expect(pdfExporter.sharePdf).toHaveBeenCalledWith({
      title: 'Ice',
      html: expect.stringContaining('src="data:image/jpeg;base64,'),
    });
  });

  it('exports once after a double tap', async () => {
    const { pdfExporter } = await renderExhibition();

    await doubleTapControl('Share as PDF');
    await waitForExport(pdfExporter.sharePdf);

    expect(pdfExporter.sharePdf).toHaveBeenCalledTimes(1);
  });

  it('names the works whose images are missing', async () => {
    const { dialogs, imageStore } = await renderExhibition();
    jest.spyOn(imageStore, 'encodeImage').mockRejectedValue(new Error('Decoding failed'));

    await pressControl('Share as PDF');
    await waitForExport(dialogs.requestConfirmation);

    expect(dialogs.requestConfirmation.mock.lastCall).toMatchObject([
      { title: '1 picture is missing', message: expect.stringContaining('• Blatt 1') },
    ]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'after the answer %s about missing images, exports %i documents',
    async (isConfirmed, expectedCount) => {
      const { dialogs, imageStore, pdfExporter } = await renderExhibition();
      jest.spyOn(imageStore, 'encodeImage').mockRejectedValue(new Error('Decoding failed'));
      dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

      await pressControl('Share as PDF');
      await waitForExport(dialogs.requestConfirmation);

      expect(pdfExporter.sharePdf).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('reports a failed export once', async () => {
    const { dialogs, pdfExporter } = await renderExhibition();
    pdfExporter.sharePdf.mockRejectedValue(new Error('No space left on device'));

    await pressControl('Share as PDF');
    await waitForExport(dialogs.showAlert);

    expect(dialogs.showAlert.mock.calls).toMatchObject([
      [{ title: 'The PDF could not be shared' }],
    ]);
  });
});
