import {COUNTRIES, entryOf} from '@ongi/rules/accounts/world';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Inline, Stack} from '../../components/Layout.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, radius} from '../../theme.js';

export function useAuthorName({name}) {
  const {t} = useTranslation();
  return name ?? t('reviews.guest');
}

/** Who wrote a review. Its children stand at the right. */
export function Author({author, children}) {
  const name = useAuthorName(author);
  const country = entryOf(COUNTRIES, author.country);
  const [initial] = Array.from(name.toUpperCase());
  return (
    <Inline gap="md">
      <View aria-hidden style={styles.disc}>
        <Text variant="subtitle" color="brand" allowFontScaling={false}>
          {initial}
        </Text>
      </View>
      <Stack gap="none" grow>
        <Text weight="bold" color="heading" numberOfLines={1}>
          {name}
        </Text>
        {country && <Text variant="caption">{country.name}</Text>}
      </Stack>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.brandTint,
  },
});
