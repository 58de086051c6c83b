import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../../test/builders/catalogueBuilders';
import { openLink } from '../../../test/controls/systemEvents';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';

it('shows refreshed places on a map that was opened before the refresh', async () => {
  const castle = buildPlace({ id: 'kgs-1' });
  const services = createFakeServices({ places: [castle] });
  services.placesSources[0].setPlaces([castle, buildPlace({ id: 'kgs-2' })]);
  await renderApp({ services, link: 'map' });
  await screen.findByText('1 place');

  await openLink('settings');
  await pressControl('Refresh data');
  await screen.findByText(/^Last checked/);
  await openLink('map');

  expect(await screen.findByText('2 places')).toBeVisible();
});
