import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {palette} from '../theme.js';

/** Write an icon's name whole: the browser build keeps only the names it finds. */
export function Icon({name, size = 20, color = 'heading', style}) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
      style={style}
    />
  );
}
