import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import bold from 'pretendard/dist/public/static/alternative/Pretendard-Bold.ttf';
import medium from 'pretendard/dist/public/static/alternative/Pretendard-Medium.ttf';
import regular from 'pretendard/dist/public/static/alternative/Pretendard-Regular.ttf';
import 'pretendard/dist/web/static/Pretendard-Bold.css';
import 'pretendard/dist/web/static/Pretendard-Medium.css';
import 'pretendard/dist/web/static/Pretendard-Regular.css';

// The build cuts these files down to the icons and the Latin letters in use.
export function addFonts() {
  document.fonts.add(new FontFace('MaterialDesignIcons', `url(${icons})`));
  for (const [weight, url] of Object.entries({
    400: regular,
    500: medium,
    700: bold,
  })) {
    document.fonts.add(
      new FontFace('OngiLatin', `url(${url})`, {weight, display: 'swap'}),
    );
  }
}
