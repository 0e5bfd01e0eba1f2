import {Platform} from 'react-native';
import {screens} from './screens/index.js';
import {isTab} from './tabs.js';

const pathsOf = names =>
  Object.fromEntries(names.map(name => [name, screens[name].path]));

export const tabNames = Object.keys(screens).filter(isTab);
export const stackNames = Object.keys(screens).filter(name => !isTab(name));

export const linkingFor = serverUrl => ({
  prefixes: ['ongi://', `${serverUrl}/app/`],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Home',
    screens: {
      Home: {path: '', screens: pathsOf(tabNames)},
      ...pathsOf(stackNames),
    },
  },
});
