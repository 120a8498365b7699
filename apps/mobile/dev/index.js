// The entry point of debug builds: real device services, with the test login and the local API.
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/native';
import { createFakeProviders } from './fakeAuth';

// Android reaches it after `adb reverse tcp:8080 tcp:8080`.
const DEV_API_URL = 'http://localhost:8080';

const nativeServices = createNativeServices();
const services = {
  ...nativeServices,
  platform: { ...nativeServices.platform, defaultInstanceUrl: DEV_API_URL },
  signIn: { ...nativeServices.signIn, ...createFakeProviders() },
};

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
