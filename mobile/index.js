import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createNativeDevice } from './src/device/native/createNativeDevice';

const device = createNativeDevice();

function Root() {
  return createElement(App, { device });
}

AppRegistry.registerComponent(name, () => Root);
