import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Modal } from 'react-native';

import { createI18n } from '../../i18n/createI18n';
import { Sheet } from './Sheet';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const i18n = createI18n('en');

function NestedSheets({ isOpen, hasNestedSheet = true }) {
  return (
    <I18nextProvider i18n={i18n}>
      <Sheet title="Stop" isOpen={isOpen}>
        {hasNestedSheet && <Sheet title="Note" isOpen={isOpen} />}
      </Sheet>
    </I18nextProvider>
  );
}

function listModalProps() {
  return screen.UNSAFE_getAllByType(Modal).map((modal) => modal.props);
}

describe('a closed sheet that a nested sheet covers on iOS', () => {
  beforeEach(() => {
    render(<NestedSheets isOpen />);
    act(() => listModalProps()[1].onShow());
    screen.rerender(<NestedSheets isOpen={false} />);
  });

  it('stays visible while the nested sheet closes', () => {
    expect(listModalProps().map((props) => props.visible)).toEqual([true, false]);
  });

  it('hides after the nested sheet is dismissed', () => {
    act(() => listModalProps()[1].onDismiss());

    expect(listModalProps()[0].visible).toBe(false);
  });

  it('hides after the nested sheet unmounts', () => {
    screen.rerender(<NestedSheets isOpen={false} hasNestedSheet={false} />);

    expect(listModalProps()[0].visible).toBe(false);
  });
});
