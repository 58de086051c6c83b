import { screen, waitFor } from '@testing-library/react-native';

import { buildStory, buildWork } from '../../../test/builders/catalogueBuilders';
import { doubleTapControl } from '../../../test/controls/libraryControls';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { en } from '../../i18n/locales/en';
import { listExhibitions } from '../../storage/library/exhibitionRepository';
import { openLibrary } from '../../storage/library/openLibrary';

const STORY = buildStory();

function renderWithStory(link) {
  const works = [buildWork({ id: 'nb-1', bundled: true })];
  return renderApp({ services: createFakeServices({ works, stories: [STORY] }), link });
}

describe('Story', () => {
  it('opens from Explore', async () => {
    await renderWithStory('explore');

    await pressControl('Glaciers, 1 work');

    expect(await screen.findByText('A story written by an AI model')).toBeOnTheScreen();
  });

  it('is not offered during a search', async () => {
    await renderWithStory('explore');
    await screen.findByText('Stories');

    await enterText(en.explore.searchWorks, 'Testberg');

    await waitFor(() => expect(screen.queryByText('Stories')).not.toBeOnTheScreen());
  });

  it('shows the paragraph of a work after the introduction', async () => {
    await renderWithStory('story/glaciers');

    await pressControl('Next page');
    await pressControl('Next page');

    expect(await screen.findByText('The ice reached the village.')).toBeOnTheScreen();
  });

  it('plays its paragraphs', async () => {
    await renderWithStory('story/glaciers');

    await pressControl('Play all');

    expect(await screen.findByText(/^The ice reached the village/)).toBeOnTheScreen();
  });

  it('is copied once by a double tap, with its paragraphs as notes', async () => {
    const { sqliteDriver } = await renderWithStory('story/glaciers');

    await doubleTapControl('Copy to my exhibitions');
    await screen.findByRole('button', { name: 'Edit texts' });

    const exhibitions = await listExhibitions(await openLibrary(sqliteDriver));
    expect(exhibitions).toMatchObject([
      {
        ...STORY,
        id: expect.not.stringMatching(STORY.id),
        intro: expect.stringContaining(STORY.intro),
      },
    ]);
  });

  it('labels its copy as model-written', async () => {
    await renderWithStory('story/glaciers');

    await pressControl('Copy to my exhibitions');

    expect(await screen.findByText(en.stories.copyCredit, { exact: false })).toBeOnTheScreen();
  });

  it('shows "No longer available" for an unknown id', async () => {
    await renderWithStory('story/unknown');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
