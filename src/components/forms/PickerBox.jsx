import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radius, size, space} from '../../theme.js';
import {Tappable} from '../controls/Tappable.jsx';
import {Icon} from '../Icon.jsx';
import {Sheet} from '../overlays/Sheet.jsx';
import {Text} from '../Text.jsx';

/** A field's box that opens a sheet. Its child gets `close` and gives the list to pick from. */
export function PickerBox({
  label,
  title = label,
  chosen,
  placeholder,
  invalid,
  children,
}) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const text = chosen ?? placeholder;
  return (
    <>
      <Tappable
        aria-label={`${label}: ${text}`}
        onPress={() => setOpen(true)}
        style={[styles.box, invalid && styles.invalid]}>
        <Text variant="large" color={chosen ? 'heading' : 'caption'} grow>
          {text}
        </Text>
        <Icon name="chevron-down" color="caption" />
      </Tappable>
      {isOpen && (
        <Sheet
          title={title}
          onClose={close}
          list={<View style={styles.list}>{children(close)}</View>}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    borderRadius: radius.control,
  },
  invalid: {borderColor: palette.danger},
  // A steady height keeps the search field still as the matches thin out.
  list: {height: 560, flexShrink: 1},
});
