import {accountRefusals} from '@ongi/rules/accounts/refusals';
import {passwordSchema} from '@ongi/rules/accounts/schemas';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CurrentPasswordField} from '../../components/account/fields.jsx';
import {ProviderButtons} from '../../components/account/ProviderButtons.jsx';
import {useProviderLogin} from '../../components/account/useProviderLogin.js';
import {Button} from '../../components/controls/Button.jsx';
import {useSchemaForm} from '../../components/forms/useSchemaForm.js';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {ProblemNotice} from '../../components/states/Notice.jsx';
import {Text} from '../../components/Text.jsx';
import {useConfirmIdentityMutation} from '../../store/account.js';
import {useUser} from '../../store/session.js';

function ByPassword({email, confirm, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: passwordSchema,
    defaultValues: {password: ''},
    onSubmit: proof => confirm('email', proof),
  });
  function resetInstead() {
    onClose();
    navigation.navigate('ResetPassword', {email});
  }
  return (
    <>
      <CurrentPasswordField
        form={form}
        label={t('account.fields.currentPassword')}
      />
      <ProblemNotice problem={form.problem} />
      <Button
        label={t('account.again.submit')}
        pending={form.pending}
        onPress={form.submit}
      />
      <Button
        kind="link"
        label={t('account.welcome.forgot')}
        onPress={resetInstead}
      />
    </>
  );
}

function SignInAgainSheet({user, onDone, onClose}) {
  const {t} = useTranslation();
  const [confirmIdentity] = useConfirmIdentityMutation();
  const confirm = (method, proof) =>
    confirmIdentity({method, proof}).unwrap().then(onDone);
  const login = useProviderLogin(user.methods, ({provider, proof}) =>
    confirm(provider, proof),
  );
  const hasPassword = user.methods.includes('email');
  const hasProvider = login.usable.length > 0;
  const advice = hasPassword || hasProvider ? 'message' : 'onPhone';
  return (
    <Sheet title={t('account.again.title')} onClose={onClose}>
      <Text>{t(`account.again.${advice}`)}</Text>
      {hasPassword && (
        <ByPassword email={user.email} confirm={confirm} onClose={onClose} />
      )}
      {hasProvider && <ProviderButtons login={login} />}
    </Sheet>
  );
}

/**
 * `withRecentSignIn(action)` runs the action and, when the server finds the
 * sign-in too old, runs it again after `sheet` has had the person sign in.
 */
export function useRecentSignIn() {
  const user = useUser();
  const [waiting, setWaiting] = useState(null);

  const withRecentSignIn = action =>
    action().catch(async refusal => {
      if (refusal.code !== accountRefusals.signInAgain.code) {
        throw refusal;
      }
      await new Promise((resolve, reject) =>
        setWaiting({onDone: resolve, onClose: () => reject(refusal)}),
      ).finally(() => setWaiting(null));
      return action();
    });

  const sheet = user && waiting && (
    <SignInAgainSheet user={user} {...waiting} />
  );
  return {withRecentSignIn, sheet};
}
