import {codeAndPasswordSchema} from '@ongi/rules/accounts/schemas';
import {useTranslation} from 'react-i18next';
import {NewPasswordField} from '../../components/account/fields.jsx';
import {MailedCodeSteps} from '../../components/account/MailedCodeSteps.jsx';
import {useLeaveGuard} from '../../components/forms/LeaveGuard.jsx';
import {useSchemaForm} from '../../components/forms/useSchemaForm.js';
import {useToast} from '../../components/overlays/Toast.jsx';
import {Screen} from '../../components/screen/Screen.jsx';
import {
  useRequestResetCodeMutation,
  useResetPasswordMutation,
} from '../../store/auth.js';
import {useUser} from '../../store/session.js';
import {LanguageSwitch} from '../Welcome/LanguageSwitch.jsx';

export default function ResetPassword({navigation, route}) {
  const {t} = useTranslation();
  const user = useUser();
  const toast = useToast();
  const [requestCode] = useRequestResetCodeMutation();
  const [resetPassword] = useResetPasswordMutation();
  const form = useSchemaForm({
    schema: codeAndPasswordSchema,
    defaultValues: {email: route.params?.email ?? '', code: '', password: ''},
    async onSubmit(details) {
      const owner = await resetPassword(details).unwrap();
      toast(t('account.password.saved'));
      // The navigator moves on by itself only when the person changes.
      if (owner.id === user?.id) {
        navigation.goBack();
      }
    },
  });
  const {question} = useLeaveGuard(form.formState.isDirty && !user);

  return (
    <Screen
      title={t('account.screens.ResetPassword')}
      action={<LanguageSwitch />}>
      <MailedCodeSteps
        flow="reset"
        icon="lock-reset"
        form={form}
        requestCode={email => requestCode(email).unwrap()}>
        <NewPasswordField form={form} />
      </MailedCodeSteps>
      {question}
    </Screen>
  );
}
