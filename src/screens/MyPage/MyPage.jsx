import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {MenuRow} from '../../components/layout/Row.jsx';
import {Screen, ScrollBody} from '../../components/screen/Screen.jsx';
import {Text} from '../../components/Text.jsx';
import {useProfileQuery} from '../../store/account.js';
import {useUser} from '../../store/session.js';
import {space} from '../../theme.js';
import {Greeting} from '../Welcome/Greeting.jsx';
import {LanguageSwitch} from '../Welcome/LanguageSwitch.jsx';
import {ProfileCard} from './ProfileCard.jsx';
import {SignOutRow} from './SignOutRow.jsx';

function Group({name, children}) {
  const {t} = useTranslation();
  return (
    <View>
      <Text variant="eyebrow" heading={2} style={styles.groupTitle}>
        {t(`account.myPage.${name}`)}
      </Text>
      {children}
    </View>
  );
}

function Link({to, ...props}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      title={t(`account.screens.${to}`)}
      onPress={() => navigation.navigate(to)}
      {...props}
    />
  );
}

function HelpGroup() {
  return (
    <Group name="help">
      <Link to="Support" icon="lifebuoy" />
      <Link to="SendFeedback" icon="message-text-outline" />
      <Link to="Terms" icon="file-document-outline" />
      <Link to="Privacy" icon="shield-lock-outline" />
    </Group>
  );
}

/** Each visit picks up what was changed on another device, without rendering the page again. */
function FreshProfile() {
  useProfileQuery(undefined, {skip: !useIsFocused()});
  return null;
}

function SignedIn({user}) {
  const {t} = useTranslation();
  const methods = user.methods.map(method => t(`account.methods.${method}`));
  return (
    <ScrollBody>
      <FreshProfile />
      <ProfileCard user={user} />
      {user.role === 'traveler' && (
        <Group name="activity">
          <Link to="SavedPlaces" icon="heart-outline" />
          <Link to="MyReviews" icon="star-outline" />
          <Link to="BlockedAuthors" icon="account-cancel-outline" />
        </Group>
      )}
      <Group name="security">
        <Link
          to="SignInMethods"
          icon="key-outline"
          detail={methods.join(', ')}
        />
      </Group>
      <HelpGroup />
      <Group name="account">
        <SignOutRow />
        <Link to="DeleteAccount" icon="trash-can-outline" color="danger" />
      </Group>
    </ScrollBody>
  );
}

function SignedOut() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <Greeting
        title={t('account.myPage.inviteTitle')}
        message={t('account.myPage.invite')}
      />
      <Button
        label={t('account.signIn')}
        onPress={() => navigation.navigate('Welcome')}
        style={styles.signIn}
      />
      <HelpGroup />
    </ScrollBody>
  );
}

export default function MyPage() {
  const {t} = useTranslation();
  const user = useUser();
  return (
    <Screen title={t('common.tabs.MyPage')} action={<LanguageSwitch />}>
      {user ? <SignedIn user={user} /> : <SignedOut />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupTitle: {paddingHorizontal: space.gutter, paddingTop: space.lg},
  signIn: {marginHorizontal: space.gutter, marginTop: space.gutter},
});
