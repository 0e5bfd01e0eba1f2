import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import 'pretendard/dist/web/static/Pretendard-Bold.css';
import 'pretendard/dist/web/static/Pretendard-Medium.css';
import 'pretendard/dist/web/static/Pretendard-Regular.css';
import {AppRegistry} from 'react-native';

export function mountApp(App, initialProps) {
  document.fonts.add(new FontFace('MaterialDesignIcons', `url(${iconFont})`));
  AppRegistry.registerComponent('Ongi', () => App);
  AppRegistry.runApplication('Ongi', {
    initialProps,
    rootTag: document.getElementById('root'),
  });
}
