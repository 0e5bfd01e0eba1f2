import {useController} from 'react-hook-form';
import {Choice} from '../controls/Choice.jsx';
import {FieldLabel, FieldProblem} from '../forms/TextField.jsx';
import {Stack} from '../layout/Layout.jsx';

/** A form field that takes one of the keys of `labels`. */
export function RadioField({form, name, label, labels}) {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      <FieldLabel label={label} />
      {Object.keys(labels).map(value => (
        <Choice
          key={value}
          boxed
          label={labels[value]}
          checked={field.value === value}
          onPress={() => field.onChange(value)}
        />
      ))}
      <FieldProblem message={fieldState.error?.message} />
    </Stack>
  );
}
