import {newPasswordSchema} from '@ongi/rules/accounts/schemas';
import {useTranslation} from 'react-i18next';
import {NewPasswordField} from '../../components/account/fields.jsx';
import {Intro} from '../../components/account/Intro.jsx';
import {SubmitBar} from '../../components/account/SubmitBar.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Screen, ScrollBody} from '../../components/screen/Screen.jsx';
import {useSetPasswordMutation} from '../../store/account.js';
import {useRecentSignIn} from '../MyPage/RecentSignIn.jsx';
import {useSettingsForm} from '../MyPage/useSettingsForm.js';

export default function ChangePassword() {
  const {t} = useTranslation();
  const [setPassword] = useSetPasswordMutation();
  const {withRecentSignIn, sheet} = useRecentSignIn();
  const {form, question} = useSettingsForm({
    schema: newPasswordSchema,
    defaultValues: {password: ''},
    async save({password}) {
      await withRecentSignIn(() => setPassword(password).unwrap());
      return t('account.password.saved');
    },
  });

  return (
    <Screen title={t('account.screens.ChangePassword')}>
      <ScrollBody>
        <Intro
          icon="lock-outline"
          title={t('account.password.heading')}
          message={t('account.password.intro')}
        />
        <Stack padded>
          <NewPasswordField form={form} />
        </Stack>
      </ScrollBody>
      <SubmitBar form={form} label={t('account.password.submit')} />
      {sheet}
      {question}
    </Screen>
  );
}
