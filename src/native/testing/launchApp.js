import { render } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, AppState, Platform } from 'react-native';

import { name as appName } from '../../../app.json';
import { createFakeApi } from '../../testing/fakeApi';
import { settleApp } from '../../testing/renderApp';

export const API_HOST = 'notes.example.com';

const APP_STATES = Platform.select({
  ios: { leave: ['inactive', 'background'], systemPrompt: 'inactive' },
  android: { leave: ['background'], systemPrompt: 'background' },
});

const appStateListeners = new Set();
const Root = loadRootComponent();

function loadRootComponent() {
  global.__DEV__ = false;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === appName);
  return getComponent();
}

function setAppState(state) {
  AppState.currentState = state;
  appStateListeners.forEach(listener => listener(state));
}

export function leaveApp() {
  APP_STATES.leave.forEach(setAppState);
}

export function returnToApp() {
  setAppState('active');
}

/** Makes a mocked native method change the app state as a system dialog does. */
export function showSystemPromptOn(nativeMethod) {
  const getResult = nativeMethod.getMockImplementation();
  nativeMethod.mockImplementation(async (...methodArguments) => {
    setAppState(APP_STATES.systemPrompt);
    const result = await getResult(...methodArguments);
    setAppState('active');
    return result;
  });
}

/** Starts index.js as a release build does, with the fake API in place of the HTTP transport. */
export async function launchApp(api = createFakeApi()) {
  const requestUrls = [];
  axios.defaults.adapter = config => {
    requestUrls.push(config.baseURL + config.url);
    return api.adapter(config);
  };
  global.fetch = async url => {
    requestUrls.push(url);
    return { status: 204 };
  };
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  render(<Root apiHost={API_HOST} />);
  await settleApp();
  return { api, requestUrls };
}
