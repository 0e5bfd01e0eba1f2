import {memo} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';
import {palette, textStyles, weights} from '../theme.js';

// iOS goes past 3, where a pinned bar would fill the screen.
export const MAX_TEXT_SCALE = 2;

const colorOfVariant = {prose: 'prose', caption: 'caption', eyebrow: 'eyebrow'};

/** `variant`, `weight` and `color` are names from the theme; `heading` is a level. */
export const Text = memo(function ThemedText({
  variant = 'prose',
  color = colorOfVariant[variant] ?? 'heading',
  weight,
  heading,
  center,
  grow,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...(heading && {role: 'heading', 'aria-level': heading})}
      {...props}
      style={[
        variants[variant],
        faces[weight],
        inks[color],
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
    />
  );
});

const variants = StyleSheet.create(textStyles);
const faces = StyleSheet.create(weights);
const inks = StyleSheet.create(
  Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [name, {color}]),
  ),
);
const styles = StyleSheet.create({
  center: {textAlign: 'center'},
  grow: {flex: 1},
});
