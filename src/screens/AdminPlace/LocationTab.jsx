import {NamedField} from '../Admin/editing/NamedField.jsx';

export function LocationTab({form}) {
  return (
    <>
      <NamedField form={form} name="address" autoCapitalize="words" />
      <NamedField form={form} name="addressKo" />
      <NamedField
        form={form}
        name="coordinates"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onBlur={() => form.trigger('coordinates')}
      />
      <NamedField form={form} name="nearestStation" autoCapitalize="words" />
      <NamedField form={form} name="directions" multiline />
      <NamedField form={form} name="phone" inputMode="tel" />
    </>
  );
}
