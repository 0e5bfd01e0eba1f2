import {refusalToUnlink, SIGN_IN_METHODS} from '@ongi/rules/accounts/methods';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AwaitedProviders} from '../../components/account/AwaitedAbout.jsx';
import {Intro} from '../../components/account/Intro.jsx';
import {useProviderLogin} from '../../components/account/useProviderLogin.js';
import {Stack} from '../../components/layout/Layout.jsx';
import {MenuRow} from '../../components/layout/Row.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {useToast} from '../../components/overlays/Toast.jsx';
import {Screen, ScrollBody} from '../../components/screen/Screen.jsx';
import {ProblemNotice} from '../../components/states/Notice.jsx';
import {
  useLinkMethodMutation,
  useUnlinkMethodMutation,
} from '../../store/account.js';
import {useAboutQuery} from '../../store/auth.js';
import {useUser} from '../../store/session.js';
import {useRecentSignIn} from '../MyPage/RecentSignIn.jsx';
import {MethodCard} from './MethodCard.jsx';

function UnlinkSheet({method, onClose}) {
  const {t} = useTranslation();
  const [unlink] = useUnlinkMethodMutation();
  return (
    <ConfirmSheet
      title={t('account.linking.unlinkTitle', {
        name: t(`account.methods.${method}`),
      })}
      message={t('account.linking.unlinkMessage')}
      confirmLabel={t('account.linking.unlink')}
      dismissLabel={t('account.linking.keep')}
      onConfirm={() => unlink(method).unwrap().then(onClose)}
      onClose={onClose}
    />
  );
}

function Methods({user, navigation}) {
  const {t} = useTranslation();
  const toast = useToast();
  const about = useAboutQuery();
  const [link] = useLinkMethodMutation();
  const {withRecentSignIn, sheet} = useRecentSignIn();
  const [leaving, setLeaving] = useState(null);
  const login = useProviderLogin(about.data?.providers, async proven => {
    await withRecentSignIn(() => link(proven).unwrap());
    toast(
      t('account.linking.done', {
        name: t(`account.methods.${proven.provider}`),
      }),
    );
  });
  const shown = ['email', ...user.methods, ...login.usable];
  const open = screen => () => navigation.navigate(screen);

  return (
    <ScrollBody>
      <Intro
        icon="key-outline"
        title={t('account.linking.heading')}
        message={t('account.linking.intro')}
      />
      <Stack padded gap="sm">
        <ProblemNotice problem={login.problem} />
        {SIGN_IN_METHODS.filter(method => shown.includes(method)).map(
          method => (
            <MethodCard
              key={method}
              method={method}
              address={method === 'email' ? user.email : null}
              isLinked={user.methods.includes(method)}
              mustStay={refusalToUnlink(user, method)}
              pending={login.running === method}
              onLink={
                method === 'email'
                  ? open('ChangeEmail')
                  : () => login.start(method)
              }
              onUnlink={() => setLeaving(method)}
            />
          ),
        )}
        <AwaitedProviders query={about} />
      </Stack>
      {user.methods.includes('email') && (
        <>
          <MenuRow
            icon="email-edit-outline"
            title={t('account.changeEmail.title')}
            onPress={open('ChangeEmail')}
          />
          <MenuRow
            icon="lock-outline"
            title={t('account.screens.ChangePassword')}
            onPress={open('ChangePassword')}
          />
        </>
      )}
      {leaving && (
        <UnlinkSheet method={leaving} onClose={() => setLeaving(null)} />
      )}
      {sheet}
    </ScrollBody>
  );
}

export default function SignInMethods({navigation}) {
  const {t} = useTranslation();
  const user = useUser();
  return (
    <Screen title={t('account.screens.SignInMethods')}>
      {user && <Methods user={user} navigation={navigation} />}
    </Screen>
  );
}
