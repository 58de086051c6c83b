import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

it.each(['heading', 'body', 'caption', 'captionStrong', 'prose', 'transcript'] as const)(
  'does not limit the font scale of %s text',
  (variant) => {
    render(<Text variant={variant}>Thun</Text>);

    expect(screen.getByText('Thun').props.maxFontSizeMultiplier).toBeUndefined();
  },
);
