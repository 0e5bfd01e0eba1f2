import {COUNTRIES, entryOf} from '@ongi/rules/accounts/world';
import {useTranslation} from 'react-i18next';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Avatar} from '../../components/marks/Avatar.jsx';
import {Text} from '../../components/Text.jsx';

export function useAuthorName({name}) {
  const {t} = useTranslation();
  return name ?? t('reviews.guest');
}

/** Who wrote a review. Its children stand at the right. */
export function Author({author, children}) {
  const name = useAuthorName(author);
  const country = entryOf(COUNTRIES, author.country);
  return (
    <Inline gap="md">
      <Avatar name={name} />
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
