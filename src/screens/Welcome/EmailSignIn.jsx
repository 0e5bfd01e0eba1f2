import {loginSchema} from '@ongi/rules/accounts/schemas';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  CurrentPasswordField,
  EmailField,
} from '../../components/account/fields.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {useSchemaForm} from '../../components/forms/useSchemaForm.js';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {ProblemNotice} from '../../components/states/Notice.jsx';
import {useSignInMutation} from '../../store/auth.js';

export function EmailSignIn() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [signIn] = useSignInMutation();
  const form = useSchemaForm({
    schema: loginSchema,
    defaultValues: {email: '', password: ''},
    onSubmit: credentials => signIn(credentials).unwrap(),
  });
  const carryOnIn = screen => () => {
    const email = form.getValues('email');
    navigation.navigate(screen, email ? {email} : undefined);
  };

  return (
    <Stack>
      <EmailField form={form} next="password" />
      <CurrentPasswordField form={form} />
      <ProblemNotice problem={form.problem} />
      <Stack gap="none">
        <Button
          label={t('account.signIn')}
          pending={form.pending}
          onPress={form.submit}
        />
        <Inline spread wrap>
          <Button
            kind="link"
            label={t('account.welcome.signUp')}
            onPress={carryOnIn('SignUp')}
          />
          <Button
            kind="link"
            label={t('account.welcome.forgot')}
            onPress={carryOnIn('ResetPassword')}
          />
        </Inline>
      </Stack>
    </Stack>
  );
}
