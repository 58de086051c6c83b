import './src/native/abortSignalPolyfill';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { snapshot } from './generated/snapshot';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

// By default the splash screen hides at the first native view, which is still empty.
void SplashScreen.preventAutoHideAsync();

// This also registers the Android widget's headless task, which never mounts App.
const services = createNativeServices(snapshot);

registerRootComponent(() => createElement(App, { services, onFirstScreen: SplashScreen.hide }));
