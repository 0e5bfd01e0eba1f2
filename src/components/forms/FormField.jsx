import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/IconButton.jsx';
import {TextField} from './TextField.jsx';

/** A `TextField` bound to one field of a `useSchemaForm`. */
export function FormField({form, name, ...props}) {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      problem={fieldState.error?.message}
      {...props}
    />
  );
}

export function PasswordField(props) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          color="caption"
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
