import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {palette} from '../../theme.js';
import {Icon} from '../Icon.jsx';

const SIZE = 22;

const icons = {email: 'email-outline', apple: 'apple'};

const drawings = {
  kakao: {
    fill: palette.black,
    d: 'M12 3C6.5 3 2 6.5 2 10.8c0 2.8 1.9 5.2 4.7 6.6l-1 3.6c-.1.3.3.6.6.4l4.2-2.9 1.5.1c5.5 0 10-3.5 10-7.8S17.5 3 12 3z',
  },
  naver: {
    fill: palette.naver,
    d: 'M14.85 12.56 8.92 4H4v16h5.15v-8.56L15.08 20H20V4h-5.15z',
  },
};

/** A sign-in method's symbol. Kakao's and Naver's may not change colour. */
export function MethodMark({method, color}) {
  if (method in icons) {
    return <Icon name={icons[method]} size={SIZE} color={color} />;
  }
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 24 24">
        <Path {...drawings[method]} />
      </Svg>
    </View>
  );
}
