import './controls/systemEvents';

import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../src/App';
import { createFakeServices } from './fakes/createFakeServices';

/**
 * Launches the app, through the link `swissart://<link>` when given, and returns its services.
 * A second call with the same services is a restart on the same phone.
 */
export async function renderApp({ services = createFakeServices(), link = '' } = {}) {
  await cleanupAsync();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link ? `swissart://${link}` : null);
  render(<App services={services} />);
  await screen.findAllByRole('heading', { includeHiddenElements: true });
  return services;
}

/** Waits for the control with the accessible name `name`, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Waits for the input with the accessibility label `label`, and replaces its text. */
export async function enterText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
