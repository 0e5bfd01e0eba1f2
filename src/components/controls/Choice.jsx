import {StyleSheet} from 'react-native';
import {palette, radius, space} from '../../theme.js';
import {Icon} from '../Icon.jsx';
import {Stack} from '../layout/Layout.jsx';
import {Text} from '../Text.jsx';
import {Tappable} from './Tappable.jsx';

const marks = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

/** A radio button or a checkbox with its label. `boxed` draws it as a card. */
export function Choice({
  role = 'radio',
  label,
  detail,
  checked,
  boxed,
  disabled,
  ...props
}) {
  const restingColor = disabled ? 'border' : 'fieldBorder';
  return (
    <Tappable
      {...props}
      role={role}
      aria-checked={checked}
      disabled={disabled}
      style={[
        styles.choice,
        boxed && styles.box,
        boxed && checked && styles.checkedBox,
      ]}>
      <Icon
        name={marks[role][Number(checked)]}
        size={24}
        color={checked ? 'brand' : restingColor}
      />
      <Stack gap="none" style={styles.words}>
        <Text variant="large" color={disabled ? 'caption' : 'heading'}>
          {label}
        </Text>
        {detail ? <Text color="caption">{detail}</Text> : null}
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: {flexGrow: 1, flexShrink: 1},
  box: {
    paddingVertical: space.md,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.control,
  },
  checkedBox: {borderColor: palette.brand, backgroundColor: palette.brandTint},
});
