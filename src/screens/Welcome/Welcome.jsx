import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AwaitedProviders} from '../../components/account/AwaitedAbout.jsx';
import {ProviderButtons} from '../../components/account/ProviderButtons.jsx';
import {useProviderLogin} from '../../components/account/useProviderLogin.js';
import {Button} from '../../components/controls/Button.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {useGoHome} from '../../components/screen/navigation.js';
import {Screen, ScrollBody} from '../../components/screen/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Text} from '../../components/Text.jsx';
import {useAboutQuery, useSignInWithMutation} from '../../store/auth.js';
import {useSession} from '../../store/session.js';
import {palette} from '../../theme.js';
import {Agreement} from './Agreement.jsx';
import {EmailSignIn} from './EmailSignIn.jsx';
import {Greeting} from './Greeting.jsx';
import {LanguageSwitch} from './LanguageSwitch.jsx';
import {reasonToSignIn} from './reasons.js';

function ProviderSignIn() {
  const {t} = useTranslation();
  const about = useAboutQuery();
  const [signInWith] = useSignInWithMutation();
  const login = useProviderLogin(about.data?.providers, proven =>
    signInWith(proven).unwrap(),
  );
  if (login.usable.length === 0) {
    return <AwaitedProviders query={about} />;
  }
  return (
    <>
      <Inline gap="md">
        <View style={styles.rule} />
        <Text variant="caption">{t('account.welcome.or')}</Text>
        <View style={styles.rule} />
      </Inline>
      <ProviderButtons login={login} />
    </>
  );
}

function AlreadySignedIn({user}) {
  const {t} = useTranslation();
  const goHome = useGoHome();
  return (
    <EmptyState
      icon="account-check-outline"
      title={t('account.welcome.signedInAs', {name: user.displayName})}>
      <Button label={t('common.goHome')} onPress={goHome} />
    </EmptyState>
  );
}

/** Greets with the reason of the screen that it stands in for, or that its `for` param names. */
export default function Welcome({route}) {
  const {t} = useTranslation();
  const {user, ownerId} = useSession();
  const reason = ownerId
    ? 'expired'
    : reasonToSignIn(route.params?.for ?? route.name);
  return (
    <Screen action={<LanguageSwitch />}>
      {user ? (
        <AlreadySignedIn user={user} />
      ) : (
        <ScrollBody>
          <Greeting
            title={t(`account.reasons.${reason}.title`)}
            message={t(`account.reasons.${reason}.message`)}
          />
          <Stack padded style={styles.narrow}>
            <EmailSignIn />
            <ProviderSignIn />
            <Agreement />
          </Stack>
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  narrow: {width: '100%', maxWidth: 440, alignSelf: 'center'},
  rule: {flex: 1, height: 1, backgroundColor: palette.border},
});
