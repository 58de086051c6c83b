import { screen } from '@testing-library/react-native';

import { SAMPLE_DAILY_WORK } from '../builders/sampleCatalogue';
import { openLink } from '../controls/systemEvents';
import { pressControl, renderApp } from '../renderApp';

async function switchToFrench() {
  await renderApp({ link: 'settings' });
  await pressControl('Français', 'radio');
}

it('shows the interface labels in French at once', async () => {
  await switchToFrench();

  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
  for (const tabLabel of ['Aujourd’hui', 'Explorer', 'Carte', 'Bibliothèque']) {
    expect(screen.getByLabelText(tabLabel)).toBeOnTheScreen();
  }
});

it('leaves the catalogue text unchanged in French', async () => {
  await switchToFrench();

  await openLink(`work/${SAMPLE_DAILY_WORK.id}`);

  expect(await screen.findByRole('heading', { name: 'Notice du catalogue' })).toBeOnTheScreen();
  expect(screen.getByText(SAMPLE_DAILY_WORK.catalogueText)).toBeOnTheScreen();
});
