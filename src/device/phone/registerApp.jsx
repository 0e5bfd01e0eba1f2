import {AppRegistry} from 'react-native';
import app from '../../../app.json';

export function registerApp(App, props) {
  const Root = () => <App {...props} />;
  AppRegistry.registerComponent(app.name, () => Root);
}
