import { screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../test/controls/systemEvents';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../test/renderApp';

async function launchApp(link = '') {
  const { widget } = await renderApp({ link });
  await waitFor(() => expect(widget.publishDailyWorks).toHaveBeenCalled());
  return widget.publishDailyWorks;
}

it('publishes the widget at launch', async () => {
  const publishDailyWorks = await launchApp();

  expect(publishDailyWorks.mock.calls).toEqual([['en']]);
});

it('publishes the widget on each return to the foreground', async () => {
  const publishDailyWorks = await launchApp();

  await setAppState('background');
  await setAppState('active');

  expect(publishDailyWorks).toHaveBeenCalledTimes(2);
});

it('publishes the widget after a language change', async () => {
  const publishDailyWorks = await launchApp('settings');

  await pressControl('Français', 'radio');

  await waitFor(() => expect(publishDailyWorks).toHaveBeenLastCalledWith('fr'));
});

it('keeps the app usable when publishing fails', async () => {
  const services = createFakeServices();
  const error = new Error('No space left on device');
  services.widget.publishDailyWorks.mockRejectedValue(error);

  await renderApp({ services });

  await waitFor(() => expect(services.logError).toHaveBeenCalledWith('updateWidget', error));
  expect(screen.getByRole('heading', { name: 'Previous days' })).toBeOnTheScreen();
});
