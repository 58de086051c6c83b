import { screen } from '@testing-library/react-native';

import { openLink } from '../../test/controls/systemEvents';
import { renderApp } from '../../test/renderApp';

it.each(['savedWorkIds', 'pages'])(
  'treats the query name %s as an unknown record id',
  async (id) => {
    await renderApp({ link: 'library/collections' });

    await openLink(`library/collections/${id}`);

    expect(await screen.findByText('No longer available')).toBeVisible();
  },
);
