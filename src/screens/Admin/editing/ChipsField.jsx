import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup, toggled} from '../../../components/controls/Chip.jsx';
import {
  FieldLabel,
  FieldProblem,
} from '../../../components/forms/TextField.jsx';
import {Stack} from '../../../components/layout/Layout.jsx';
import {Text} from '../../../components/Text.jsx';

/** The label, hint and problem round a control that is not a text field. */
export function FieldFrame({name, optional, problem, children}) {
  const {t} = useTranslation();
  const hint = t(`admin.hints.${name}`, '');
  return (
    <Stack gap="xs">
      <FieldLabel label={t(`admin.fields.${name}`)} optional={optional} />
      {hint ? <Text variant="caption">{hint}</Text> : null}
      {children}
      <FieldProblem message={problem} />
    </Stack>
  );
}

/** A field that takes one of `choices`, or any number of them if it holds a list. */
export function ChipsField({form, name, optional, choices, labelOf}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control: form.control, name});
  const takesMany = Array.isArray(field.value);
  const afterTapOn = choice =>
    takesMany
      ? choices.filter(each => toggled(field.value, choice).includes(each))
      : choice;
  return (
    <FieldFrame
      name={name}
      optional={optional}
      problem={fieldState.error?.message}>
      <ChipGroup
        role={takesMany ? 'group' : 'radiogroup'}
        label={t(`admin.fields.${name}`)}>
        {choices.map(choice => (
          <Chip
            key={choice}
            plain
            role={takesMany ? 'checkbox' : 'radio'}
            label={labelOf(choice)}
            selected={[field.value].flat().includes(choice)}
            onPress={() => field.onChange(afterTapOn(choice))}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
