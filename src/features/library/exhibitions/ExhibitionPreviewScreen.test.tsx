import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildExhibition } from '../../../../test/builders/libraryBuilders';
import { renderWithLibrary } from '../../../../test/controls/libraryControls';
import { pressControl } from '../../../../test/renderApp';

function renderPreview(overrides) {
  const exhibitions = [buildExhibition(overrides)];
  return renderWithLibrary('library/exhibitions/exhibition-1/preview', { exhibitions });
}

describe('Exhibition preview', () => {
  it.each([
    [0, 'Ice'],
    [1, 'Introduction'],
    [2, 'Blatt 2'],
  ])('exposes only the page at index %i, "%s"', async (pageIndex, expectedHeading) => {
    await renderPreview({ intro: 'Cold.', workIds: ['nb-2'] });

    for (let index = 0; index < pageIndex; index += 1) await pressControl('Next page');

    expect(await screen.findByRole('heading')).toHaveTextContent(expectedHeading);
  });

  it('has no page for an empty introduction', async () => {
    await renderPreview({ workIds: ['nb-2'] });

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  it('disables the next button on the last page', async () => {
    await renderPreview({ workIds: ['nb-2'] });

    await pressControl('Next page');

    expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
  });

  it('counts a press that precedes the end of the scroll animation', async () => {
    await renderPreview({ workIds: ['nb-2', 'nb-3'] });
    await pressControl('Next page');
    const nativeEvent = { contentOffset: { x: 1, y: 0 } };
    await act(async () => fireEvent.scroll(screen.UNSAFE_getByType(FlatList), { nativeEvent }));

    await pressControl('Next page');

    expect(screen.getByText('Page 3 of 3')).toBeOnTheScreen();
  });

  it('returns to the previous page when a missing last work is removed', async () => {
    await renderPreview({ workIds: ['nb-404'] });
    await pressControl('Next page');

    await pressControl('Remove');

    expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
  });
});
