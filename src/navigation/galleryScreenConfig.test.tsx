import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { SAMPLE_DAILY_WORK } from '../../test/builders/sampleCatalogue';
import { renderApp } from '../../test/renderApp';

it.each([
  ['quiz', 'dark', 'light'],
  [`work/${SAMPLE_DAILY_WORK.id}/look-closely`, 'light', 'dark'],
])(
  'gives %s a %s status bar and a %s header in the light scheme',
  async (link, statusBarStyle, headerStyle) => {
    await renderApp({ link });

    expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props).toMatchObject({
      statusBarStyle,
      headerConfig: { experimental_userInterfaceStyle: headerStyle },
    });
  },
);
