import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { SAMPLE_DAILY_WORK } from '../builders/sampleCatalogue';
import { renderApp } from '../renderApp';

it('shows a daily work from bundled data on a fresh install without a network', async () => {
  onlineManager.setOnline(false);

  const { snapshot } = await renderApp();

  const [heroImage] = screen.UNSAFE_getAllByType(Image);
  expect(screen.getByText('Anna Muster, 1790')).toBeOnTheScreen();
  expect(heroImage.props.source).toBe(snapshot.images[SAMPLE_DAILY_WORK.id].display);
});
