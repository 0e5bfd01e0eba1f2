import {codeAndPasswordSchema, codeSchema} from '@ongi/rules/accounts/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {NewPasswordField} from '../../components/account/fields.jsx';
import {MailedCodeSteps} from '../../components/account/MailedCodeSteps.jsx';
import {Screen} from '../../components/screen/Screen.jsx';
import {
  useRequestEmailCodeMutation,
  useSetEmailMutation,
} from '../../store/account.js';
import {useUser} from '../../store/session.js';
import {useRecentSignIn} from '../MyPage/RecentSignIn.jsx';
import {useSettingsForm} from '../MyPage/useSettingsForm.js';

/** Changes the address, or adds one with a password to an account that has none. */
export default function ChangeEmail() {
  const {t} = useTranslation();
  const [{methods}] = useState(useUser());
  const isAdding = !methods.includes('email');
  const flow = isAdding ? 'addEmail' : 'changeEmail';
  const [requestCode] = useRequestEmailCodeMutation();
  const [setEmail] = useSetEmailMutation();
  const {withRecentSignIn, sheet} = useRecentSignIn();
  const {form, question} = useSettingsForm({
    schema: isAdding ? codeAndPasswordSchema : codeSchema,
    defaultValues: {email: '', code: '', password: ''},
    async save(details) {
      await withRecentSignIn(() => setEmail(details).unwrap());
      return t('account.emailSaved');
    },
  });

  return (
    <Screen title={t(`account.${flow}.title`)}>
      <MailedCodeSteps
        flow={flow}
        icon="email-edit-outline"
        form={form}
        requestCode={email =>
          withRecentSignIn(() => requestCode(email).unwrap())
        }>
        {isAdding && <NewPasswordField form={form} />}
      </MailedCodeSteps>
      {sheet}
      {question}
    </Screen>
  );
}
