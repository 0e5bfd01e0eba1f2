import {signUpSchema} from '@ongi/rules/accounts/profileSchemas';
import {COUNTRIES} from '@ongi/rules/accounts/world';
import {useTranslation} from 'react-i18next';
import {NameField, NewPasswordField} from '../../components/account/fields.jsx';
import {MailedCodeSteps} from '../../components/account/MailedCodeSteps.jsx';
import {WorldField} from '../../components/account/WorldField.jsx';
import {useLeaveGuard} from '../../components/forms/LeaveGuard.jsx';
import {useSchemaForm} from '../../components/forms/useSchemaForm.js';
import {Screen} from '../../components/screen/Screen.jsx';
import {
  useRequestSignUpCodeMutation,
  useSignUpMutation,
} from '../../store/auth.js';
import {useUser} from '../../store/session.js';
import {Agreement} from '../Welcome/Agreement.jsx';
import {LanguageSwitch} from '../Welcome/LanguageSwitch.jsx';

export default function SignUp({route}) {
  const {t} = useTranslation();
  const user = useUser();
  const [requestCode] = useRequestSignUpCodeMutation();
  const [signUp] = useSignUpMutation();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: {
      email: route.params?.email ?? '',
      code: '',
      password: '',
      displayName: '',
      country: null,
    },
    onSubmit: details => signUp(details).unwrap(),
  });
  const {question} = useLeaveGuard(form.formState.isDirty && !user);

  return (
    <Screen title={t('account.screens.SignUp')} action={<LanguageSwitch />}>
      <MailedCodeSteps
        flow="signUp"
        icon="account-plus-outline"
        form={form}
        requestCode={email => requestCode(email).unwrap()}>
        <NewPasswordField
          form={form}
          label={t('account.fields.password')}
          next="displayName"
        />
        <NameField form={form} hint={t('account.fields.nameHint')} />
        <WorldField
          form={form}
          name="country"
          label={t('account.fields.country')}
          list={COUNTRIES}
          optional
        />
        <Agreement />
      </MailedCodeSteps>
      {question}
    </Screen>
  );
}
