import {STAFF_LANGUAGES} from '@ongi/rules/admin/vocabulary';
import {useTranslation} from 'react-i18next';
import {ChipsField} from '../Admin/editing/ChipsField.jsx';
import {NamedField} from '../Admin/editing/NamedField.jsx';
import {PlaceField} from '../Admin/editing/PlaceField.jsx';

export function StaffFields({form}) {
  const {t} = useTranslation();
  return (
    <>
      <NamedField
        form={form}
        name="displayName"
        required
        autoCapitalize="words"
      />
      <PlaceField form={form} />
      <ChipsField
        form={form}
        name="preferredLanguage"
        choices={STAFF_LANGUAGES}
        labelOf={language => t(`admin.staff.languages.${language}`)}
      />
    </>
  );
}
