import {
  createNavigationContainerRef,
  getActionFromState,
  getStateFromPath,
  StackActions,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { Linking } from 'react-native';

import appIdentity from '../domain/appIdentity.json';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Resolves an unknown or malformed path to the NotFound screen. */
const parsePath: typeof getStateFromPath = (path, config) => {
  const notFoundState = getStateFromPath('not-found', config);
  try {
    return getStateFromPath(path, config) ?? notFoundState;
  } catch {
    // Invalid percent-encoding raises a URIError.
    return notFoundState;
  }
};

function isCurrentRoute(route: { name: string; params?: object }): boolean {
  const currentRoute = navigationRef.getCurrentRoute();
  return (
    currentRoute?.name === route.name &&
    JSON.stringify(currentRoute.params) === JSON.stringify(route.params)
  );
}

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: [`${appIdentity.linkScheme}://`],
  // Keeps the tabs beneath a screen that a link opens on a cold start.
  config: { initialRouteName: 'Tabs', screens: {} },
  // A development build is launched with an `expo-development-client` URL.
  filter: (url) => !url.includes('://expo-development-client'),
  // The default has a timeout of 150 ms, after which a slow cold start loses the link.
  getInitialURL: () => Linking.getInitialURL(),
  getStateFromPath: parsePath,
  // @ts-expect-error The container dispatches stack actions too, which this type omits.
  getActionFromState(state, config) {
    const route = state.routes.at(-1);
    if (!route || route.name === 'Tabs' || isCurrentRoute(route)) {
      return getActionFromState(state, config);
    }
    return StackActions.push(route.name, route.params);
  },
};
