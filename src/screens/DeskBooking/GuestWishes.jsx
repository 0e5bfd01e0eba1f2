import {PREFERENCE_GROUPS} from '@ongi/rules/bookings/vocabulary';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Tag} from '../../components/marks/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, space} from '../../theme.js';

const {pregnancy, allergies, focus} = PREFERENCE_GROUPS;

const needsCare = key =>
  [...pregnancy.choices, ...allergies.choices].includes(key);

function Preference({name}) {
  const {t} = useTranslation();
  const label = t(`terms.preferences.${name}`);
  if (needsCare(name)) {
    return <Tag tone="waiting" icon="alert-outline" label={label} />;
  }
  return (
    <Tag
      tone="good"
      label={
        focus.choices.includes(name)
          ? t('desk.booking.focus', {area: label})
          : label
      }
    />
  );
}

export function GuestWishes({booking: {preferences, note}}) {
  const {t} = useTranslation();
  if (preferences.length === 0 && !note) {
    return null;
  }
  return (
    <Section title={t('desk.booking.wishes')}>
      {preferences.length > 0 && (
        <Inline wrap>
          {[...preferences]
            .sort((a, b) => needsCare(b) - needsCare(a))
            .map(name => (
              <Preference key={name} name={name} />
            ))}
        </Inline>
      )}
      {note ? (
        <Stack gap="xs" style={styles.note}>
          <Text variant="caption">{t('desk.booking.note')}</Text>
          <Text variant="large" lang="en" selectable>
            {note}
          </Text>
        </Stack>
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  note: {
    paddingLeft: space.md,
    borderLeftWidth: 3,
    borderColor: palette.ornament,
  },
});
