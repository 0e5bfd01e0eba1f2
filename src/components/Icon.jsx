import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {palette} from '../theme.js';

/** Write an icon's name whole: the browser build keeps only the names it finds. */
export const Icon = memo(function ThemedIcon({
  name,
  size = 20,
  color = 'heading',
  style,
}) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
      style={style}
    />
  );
});
