import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../test/renderApp';

it('shares the log while both databases are unreadable', async () => {
  const services = createFakeServices();
  const error = new Error('file is not a database');
  jest.spyOn(services.sqliteDriver, 'openConnection').mockRejectedValue(error);
  await renderApp({ services, link: 'settings' });

  await pressControl('Share error log');

  const expectedText = expect.stringContaining('readLanguage: LibraryUnavailableError, unreadable');
  await waitFor(() => expect(services.device.shareText).toHaveBeenCalledWith(expectedText));
});

it('shows a toast instead of sharing an empty log', async () => {
  const { device, dialogs } = await renderApp({ link: 'settings' });

  await pressControl('Share error log');

  await waitFor(() => expect(dialogs.showToast).toHaveBeenCalledWith('No errors recorded'));
  expect(device.shareText).not.toHaveBeenCalled();
});

it('logs the cause of a failed refresh', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.placesSources[0], 'fetchPlaces')
    .mockRejectedValue(new Error('HTTP status 503'));
  await renderApp({ services, link: 'settings' });

  await pressControl('Refresh data');

  const expectedEntry = expect.stringContaining('refreshPlaces: Error, status 503');
  await waitFor(() => expect(services.readErrorLog()).toContainEqual(expectedEntry));
});
