import {useTranslation} from 'react-i18next';
import {FormField} from '../../../components/forms/FormField.jsx';

/** A text field that finds its label and hint by its name. It is optional unless `required`. */
export function NamedField({name, required = false, ...props}) {
  const {t} = useTranslation();
  return (
    <FormField
      name={name}
      label={t(`admin.fields.${name}`)}
      hint={t(`admin.hints.${name}`, '')}
      optional={!required}
      // The curator types other people's details, never their own.
      autoComplete="off"
      {...props}
    />
  );
}
