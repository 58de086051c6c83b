import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { renderApp } from '../../test/renderApp';

it('confines a render error to its screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const servicesWithoutDailyWorks = createFakeServices({ works: [] });

  await renderApp({ services: servicesWithoutDailyWorks });

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Explore')).toBeOnTheScreen();
});
