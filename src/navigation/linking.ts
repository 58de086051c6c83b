import { getStateFromPath } from '@react-navigation/native';

import appIdentity from '../domain/appIdentity.json';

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

export const linking = {
  prefixes: [`${appIdentity.linkScheme}://`],
  // Keeps the tabs beneath a screen that a link opens on a cold start.
  config: { initialRouteName: 'Tabs' as const },
  // A development build is launched with a link of its own.
  filter: (url: string): boolean => !url.includes('://expo-development-client'),
  getStateFromPath: parsePath,
};
