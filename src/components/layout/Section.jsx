import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, space} from '../../theme.js';
import {Tappable} from '../controls/Tappable.jsx';
import {Icon} from '../Icon.jsx';
import {Text} from '../Text.jsx';
import {Inline, Stack} from './Layout.jsx';

/** A titled block of a page, within the gutters. */
export function Section({title, hint, action, children}) {
  return (
    <Stack padded>
      <Stack gap="xs">
        <Inline>
          <Text variant="section" heading={2} grow>
            {title}
          </Text>
          {action}
        </Inline>
        {hint ? <Text color="caption">{hint}</Text> : null}
      </Stack>
      {children}
    </Stack>
  );
}

/** `summary` stands in for the content while it is folded. */
export function FoldingSection({
  title,
  summary,
  initiallyOpen = false,
  children,
}) {
  const [open, setOpen] = useState(initiallyOpen);
  return (
    <View style={styles.folding}>
      <Tappable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.handle}>
        <Stack gap="xs" grow>
          <Text variant="subtitle">{title}</Text>
          {summary && !open ? <Text color="caption">{summary}</Text> : null}
        </Stack>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={24} />
      </Tappable>
      {open && <Stack style={styles.content}>{children}</Stack>}
    </View>
  );
}

const styles = StyleSheet.create({
  folding: {
    marginHorizontal: space.gutter,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.gutter,
  },
  content: {paddingBottom: space.gutter},
});
