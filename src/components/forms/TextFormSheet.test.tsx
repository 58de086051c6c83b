import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { pressControl, renderApp } from '../../../test/renderApp';

it('focuses the first input when the modal emits its show event', async () => {
  await renderApp({ link: 'library/exhibitions' });
  await pressControl('New exhibition');

  fireEvent(screen.getByRole('heading', { name: 'New exhibition' }), 'show');

  const focusedInputs = jest.mocked(TextInput.prototype.focus).mock.contexts;
  expect(focusedInputs.map(({ props }) => props.accessibilityLabel)).toEqual(['Exhibition title']);
});
