import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeServices } from './src/services/native/nativeServices';

function NativeApp() {
  return <App services={nativeServices} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
