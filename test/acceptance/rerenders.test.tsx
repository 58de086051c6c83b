import { act, screen, waitFor } from '@testing-library/react-native';

import { WorkCard } from '../../src/components/work/WorkCard';
import { TranscriptSentence } from '../../src/features/audio-guide/TranscriptSentence';
import { buildWorkIds, EARLIER_TIME } from '../builders/libraryBuilders';
import { renderWithLibrary } from '../controls/libraryControls';
import { pressControl, renderApp } from '../renderApp';

/** Returns a function that counts the instances of a memoized component that rendered since. */
function createRenderCounter({ type }) {
  // Each render passes a new props object to the component's child.
  const listChildProps = () =>
    screen.UNSAFE_getAllByType(type).map(({ children }) => children[0].props);
  const initialProps = new Set(listChildProps());
  return () => listChildProps().filter((props) => !initialProps.has(props)).length;
}

it('renders only two sentences when the guide advances', async () => {
  const { speech } = await renderApp({ link: 'work/nb-1' });
  await pressControl('Listen');
  await waitFor(() => expect(speech.enqueueUtterance).toHaveBeenCalled());
  const countRenders = createRenderCounter(TranscriptSentence);

  await act(async () => speech.finishUtterance());

  expect(countRenders()).toBe(2);
});

it.each(['explore', 'library/favourites'])(
  'renders no card of %s when a favourite is toggled',
  async (link) => {
    const favourites = buildWorkIds(3).map((workId) => ({
      workId,
      createdAt: EARLIER_TIME.toISOString(),
    }));
    await renderWithLibrary(link, { favourites });
    await pressControl('Blatt 1');
    await screen.findByRole('button', { name: 'Remove from favourites' });
    const countRenders = createRenderCounter(WorkCard);

    await pressControl('Remove from favourites');
    await screen.findByRole('button', { name: 'Add to favourites' });

    expect(countRenders()).toBe(0);
  },
);
