import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { BackgroundTasks } from './BackgroundTasks';
import { createAppRuntime, type AppRuntime } from './createAppRuntime';
import { PlayerProvider } from './features/audio-guide/player/PlayerProvider';
import { AppNavigation } from './navigation/AppNavigation';
import { DatabasesContext } from './queries/databases';
import { ImageRuntimeContext } from './queries/images/imageRuntime';
import { ServicesContext, type Services } from './services/services';
import { fontSources } from './ui/fontSources';
import { palettes } from './ui/tokens';
import { PaletteContext } from './ui/usePalette';

interface AppProps {
  services: Services;
  /** Called once, when the first screen has rendered. */
  onFirstScreen?: () => void;
}

function AppContent({ onFirstScreen }: Pick<AppProps, 'onFirstScreen'>): ReactNode {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const [hasFirstScreen, setHasFirstScreen] = useState(false);

  function handleFirstScreen(): void {
    setHasFirstScreen(true);
    onFirstScreen?.();
  }

  return (
    <GestureHandlerRootView>
      {/* Preloading opens a hidden keyboard on iOS during the launch, and Today has no input. */}
      <KeyboardProvider preload={false}>
        <PaletteContext value={palette}>
          <PlayerProvider>
            <AppNavigation onReady={handleFirstScreen} />
          </PlayerProvider>
          {hasFirstScreen && <BackgroundTasks />}
        </PaletteContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export function App({ services, onFirstScreen }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  useEffect(() => {
    void createAppRuntime(services).then(setRuntime);
  }, [services]);
  useEffect(() => {
    if (fontError) services.logError('loadFonts', fontError);
  }, [fontError, services]);

  // After a font error the app continues with the system font.
  if (!runtime || !(areFontsLoaded || fontError)) return null;

  const { databases, i18n, imageRuntime, persistOptions, queryClient } = runtime;
  return (
    <ServicesContext value={services}>
      <DatabasesContext value={databases}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <I18nextProvider i18n={i18n}>
            <ImageRuntimeContext value={imageRuntime}>
              <AppContent onFirstScreen={onFirstScreen} />
            </ImageRuntimeContext>
          </I18nextProvider>
        </PersistQueryClientProvider>
      </DatabasesContext>
    </ServicesContext>
  );
}
