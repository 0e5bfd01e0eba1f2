import {CODE_MINUTES} from '@ongi/rules/accounts/limits';
import {addressSchema} from '@ongi/rules/accounts/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button.jsx';
import {useSchemaForm} from '../forms/useSchemaForm.js';
import {useAttempt} from '../hooks/useAttempt.js';
import {Inline, Stack} from '../layout/Layout.jsx';
import {useToast} from '../overlays/Toast.jsx';
import {ScrollBody} from '../screen/Screen.jsx';
import {ProblemNotice} from '../states/Notice.jsx';
import {CodeField, EmailField} from './fields.jsx';
import {Intro} from './Intro.jsx';
import {SubmitBar} from './SubmitBar.jsx';

function AddressStep({flow, icon, email, requestCode, onDone}) {
  const {t} = useTranslation();
  const form = useSchemaForm({
    schema: addressSchema,
    defaultValues: {email},
    async onSubmit(values) {
      await requestCode(values.email);
      onDone(values);
    },
  });
  return (
    <>
      <ScrollBody>
        <Intro
          icon={icon}
          title={t(`account.${flow}.heading`)}
          message={t(`account.${flow}.intro`)}
        />
        <Stack padded>
          <EmailField form={form} />
          <Inline>
            <Button
              kind="link"
              label={t('account.code.have')}
              onPress={form.handleSubmit(onDone)}
            />
          </Inline>
        </Stack>
      </ScrollBody>
      <SubmitBar form={form} label={t('account.code.send')} />
    </>
  );
}

function CodeStep({flow, form, requestCode, onBack, children}) {
  const {t} = useTranslation();
  const toast = useToast();
  const email = form.getValues('email');
  const resend = useAttempt(async () => {
    await requestCode(email);
    form.resetField('code');
    toast(t('account.code.resent'));
  });
  return (
    <>
      <ScrollBody>
        <Intro
          icon="email-open-outline"
          title={t('account.code.heading')}
          message={t(`account.${flow}.sent`, {email, minutes: CODE_MINUTES})}
        />
        <Stack padded gap="gutter">
          <Stack gap="none">
            <CodeField form={form} next={children && 'password'} />
            <Inline spread wrap>
              <Button
                kind="link"
                label={t('account.code.resend')}
                pending={resend.pending}
                onPress={resend.attempt}
              />
              <Button
                kind="link"
                label={t('account.code.otherAddress')}
                onPress={onBack}
              />
            </Inline>
            <ProblemNotice problem={resend.problem} />
          </Stack>
          {children}
        </Stack>
      </ScrollBody>
      <SubmitBar form={form} label={t(`account.${flow}.submit`)} />
    </>
  );
}

/**
 * Asks for an address and mails it a code, then asks for that code and the
 * `children` fields of `form`, the password first. `flow` names their words.
 */
export function MailedCodeSteps(props) {
  const {form} = props;
  const [hasAddress, setHasAddress] = useState(false);
  if (hasAddress) {
    return <CodeStep {...props} onBack={() => setHasAddress(false)} />;
  }
  return (
    <AddressStep
      {...props}
      email={form.getValues('email')}
      onDone={({email}) => {
        form.setValue('email', email);
        setHasAddress(true);
      }}
    />
  );
}
