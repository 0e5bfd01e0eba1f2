import {CATEGORIES} from '@ongi/rules/places/vocabulary';
import {useTranslation} from 'react-i18next';
import {ChipsField} from '../Admin/editing/ChipsField.jsx';
import {NamedField} from '../Admin/editing/NamedField.jsx';

export function AboutTab({form}) {
  const {t} = useTranslation();
  return (
    <>
      <NamedField form={form} name="name" required autoCapitalize="words" />
      <ChipsField
        form={form}
        name="category"
        choices={CATEGORIES}
        labelOf={category => t(`catalog.categories.${category}`)}
      />
      <NamedField form={form} name="nameKo" />
      <NamedField form={form} name="area" autoCapitalize="words" />
      <NamedField form={form} name="concept" multiline />
      <NamedField form={form} name="vibe" multiline />
      <NamedField form={form} name="signatureCare" multiline />
      <NamedField form={form} name="highlights" multiline />
      <NamedField
        form={form}
        name="ref"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
