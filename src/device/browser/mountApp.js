import {AppRegistry} from 'react-native';
import {addFonts} from './fonts.js';
import './screensBehind.css';

export function mountApp(App, initialProps) {
  addFonts();
  AppRegistry.registerComponent('Ongi', () => App);
  AppRegistry.runApplication('Ongi', {
    initialProps,
    rootTag: document.getElementById('root'),
  });
}
