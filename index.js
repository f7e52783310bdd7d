// Hermes has no crypto.getRandomValues, which uuid and the storage cipher need.
import 'react-native-get-random-values';

import { useState } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native';

// The native projects pass STILLNOTE_API_HOST, as set at build time, in the initial props.
function Root({ apiHost }) {
  const [services] = useState(() => createNativeServices({ apiHost }));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
