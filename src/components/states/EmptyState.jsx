import {StyleSheet, View} from 'react-native';
import {palette, radius, space} from '../../theme.js';
import {Icon} from '../Icon.jsx';
import {Stack} from '../layout/Layout.jsx';
import {Text} from '../Text.jsx';

/** Says why there is nothing to show. Its children are the way onward. */
export function EmptyState({icon, title, message, children}) {
  return (
    <Stack style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} color="brand" />
      </View>
      <Text variant="section" heading={2} center style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" center style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  disc: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.band,
  },
  text: {width: '100%', maxWidth: 360},
});
