import {formatPhone} from '@ongi/rules/accounts/phone';
import {COUNTRIES, LANGUAGES} from '@ongi/rules/accounts/world';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useWorldName} from '../../components/account/useWorldName.js';
import {Button} from '../../components/controls/Button.jsx';
import {Band} from '../../components/layout/Band.jsx';
import {Divider, Inline, Stack} from '../../components/layout/Layout.jsx';
import {Avatar} from '../../components/marks/Avatar.jsx';
import {Text} from '../../components/Text.jsx';
import {palette, radius, space} from '../../theme.js';

function Detail({field, value}) {
  const {t} = useTranslation();
  return (
    <Inline wrap spread gap="xs">
      <Text color="caption">{t(`account.fields.${field}`)}</Text>
      <Text
        weight={value ? 'medium' : 'regular'}
        color={value ? 'heading' : 'caption'}
        style={styles.value}>
        {value ?? t('account.notSet')}
      </Text>
    </Inline>
  );
}

export function ProfileCard({user}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const country = useWorldName(COUNTRIES, user.country);
  const language = useWorldName(LANGUAGES, user.preferredLanguage);
  return (
    <Band style={styles.band}>
      <Inline gap="gutter">
        <Avatar large name={user.displayName} />
        <Stack gap="none" grow>
          <Text variant="eyebrow">{t(`account.roles.${user.role}`)}</Text>
          <Text variant="title" heading={2}>
            {user.displayName}
          </Text>
          {user.email ? <Text color="secondary">{user.email}</Text> : null}
        </Stack>
      </Inline>
      <View style={styles.card}>
        <Stack padded>
          <Detail field="country" value={country} />
          <Detail field="preferredLanguage" value={language} />
          <Detail field="phone" value={user.phone && formatPhone(user.phone)} />
        </Stack>
        <Divider />
        <Button
          kind="link"
          icon="pencil-outline"
          label={t('account.screens.EditProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
    </Band>
  );
}

const styles = StyleSheet.create({
  band: {
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
  },
  card: {
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.control,
    backgroundColor: palette.page,
  },
  value: {flexShrink: 1},
});
