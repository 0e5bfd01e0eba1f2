import {PREFERENCE_GROUPS} from '@ongi/rules/bookings/vocabulary';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Inline, Stack} from '../../components/Layout.jsx';
import {Section} from '../../components/Section.jsx';
import {Tag} from '../../components/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, space} from '../../theme.js';

const CAUTION = {tone: 'waiting', icon: 'alert-outline'};
const lookOfGroup = {pregnancy: CAUTION, allergies: CAUTION};

function PreferenceGroup({group, picked}) {
  const {t} = useTranslation();
  return picked.length > 0 ? (
    <Inline top>
      <Text color="caption" style={styles.groupName}>
        {t(`terms.preferenceGroups.${group}`)}
      </Text>
      <Inline wrap grow gap="xs">
        {picked.map(key => (
          <Tag
            key={key}
            tone="good"
            {...lookOfGroup[group]}
            label={t(`terms.preferences.${key}`)}
          />
        ))}
      </Inline>
    </Inline>
  ) : null;
}

export function GuestWishes({booking: {preferences, note}}) {
  const {t} = useTranslation();
  if (preferences.length === 0 && !note) {
    return null;
  }
  return (
    <Section title={t('desk.booking.wishes')}>
      {preferences.length > 0 && (
        <Stack gap="sm">
          {Object.entries(PREFERENCE_GROUPS).map(([group, {choices}]) => (
            <PreferenceGroup
              key={group}
              group={group}
              picked={choices.filter(key => preferences.includes(key))}
            />
          ))}
        </Stack>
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
  groupName: {width: 112, paddingTop: 2},
  note: {
    paddingLeft: space.md,
    borderLeftWidth: 3,
    borderColor: palette.ornament,
  },
});
