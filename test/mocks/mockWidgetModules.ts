// Installs the native modules of both widget libraries, whose JavaScript runs unchanged. Import
// this file before the libraries, which look the modules up when they load.
import { AppRegistry, NativeModules } from 'react-native';

import { androidWidgetModule, headlessTaskProviders, iosWidgetModule } from './widgetModules';

globalThis.expo.modules.ExpoWidgets = {
  widgetsDirectory: iosWidgetModule.widgetsDirectory,
  Widget: class {
    updateTimeline(entries: unknown[]) {
      iosWidgetModule.updateTimeline(entries);
    }
  },
};

NativeModules.AndroidWidget = androidWidgetModule;

jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((taskKey, taskProvider) => {
  headlessTaskProviders.set(taskKey, taskProvider);
});
