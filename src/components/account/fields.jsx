import {MIN_PASSWORD_LENGTH} from '@ongi/rules/accounts/limits';
import {useTranslation} from 'react-i18next';
import {FormField, PasswordField} from '../forms/FormField.jsx';

/** The props that make the keyboard's Enter go to `next`, or else send the form. */
const onEnter = (form, next) =>
  next
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(next),
      }
    : {
        enterKeyHint: 'go',
        onSubmitEditing: () => form.pending || form.submit(),
      };

export function EmailField({form, next, ...props}) {
  const {t} = useTranslation();
  return (
    <FormField
      form={form}
      name="email"
      label={t('account.fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...onEnter(form, next)}
      {...props}
    />
  );
}

export function CurrentPasswordField({form, ...props}) {
  const {t} = useTranslation();
  return (
    <PasswordField
      form={form}
      name="password"
      label={t('account.fields.password')}
      autoComplete="current-password"
      {...onEnter(form)}
      {...props}
    />
  );
}

export function NewPasswordField({form, next, ...props}) {
  const {t} = useTranslation();
  return (
    <PasswordField
      form={form}
      name="password"
      label={t('account.fields.newPassword')}
      hint={t('account.fields.passwordHint', {min: MIN_PASSWORD_LENGTH})}
      autoComplete="new-password"
      {...onEnter(form, next)}
      {...props}
    />
  );
}

export function CodeField({form, next}) {
  const {t} = useTranslation();
  return (
    <FormField
      form={form}
      name="code"
      label={t('account.fields.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...onEnter(form, next)}
    />
  );
}

export function NameField(props) {
  const {t} = useTranslation();
  return (
    <FormField
      name="displayName"
      label={t('account.fields.displayName')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}
