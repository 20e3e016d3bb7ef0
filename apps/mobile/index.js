// Must run before any module that formats a date or translates a string.
import './src/native/phone/intlPolyfills';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createPhoneNativeModules, parseApiUrl } from './src/native/phone';

const native = createPhoneNativeModules();

/** MainActivity.kt and SceneDelegate.swift pass the ALAORDEN_API_URL build setting as `apiUrl`. */
function Root({ apiUrl }) {
  return <App native={native} apiUrl={parseApiUrl(apiUrl, { allowHttp: __DEV__ })} />;
}

AppRegistry.registerComponent(appName, () => Root);
