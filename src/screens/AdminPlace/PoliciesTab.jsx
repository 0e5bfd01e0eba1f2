import {FACTS} from '@ongi/rules/places/vocabulary';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../../components/controls/Chip.jsx';
import {Stack} from '../../components/layout/Layout.jsx';
import {Text} from '../../components/Text.jsx';
import {FieldFrame} from '../Admin/editing/ChipsField.jsx';
import {NamedField} from '../Admin/editing/NamedField.jsx';

function FactChips({fact, facts, onChange}) {
  const {t} = useTranslation();
  const label = t(`catalog.facts.${fact}.label`);
  const {[fact]: current, ...others} = facts;
  return (
    <Stack gap="none">
      <Text variant="eyebrow">{label}</Text>
      <ChipGroup role="radiogroup" label={label}>
        <Chip
          role="radio"
          label={t('admin.places.notStated')}
          selected={!current}
          onPress={() => onChange(others)}
        />
        {FACTS[fact].map(answer => (
          <Chip
            key={answer}
            role="radio"
            label={t(`catalog.facts.${fact}.${answer}`)}
            selected={answer === current}
            onPress={() => onChange({...others, [fact]: answer})}
          />
        ))}
      </ChipGroup>
    </Stack>
  );
}

export function PoliciesTab({form}) {
  const {field} = useController({control: form.control, name: 'facts'});
  return (
    <>
      <NamedField form={form} name="refundPolicy" multiline />
      <FieldFrame name="facts" optional />
      {Object.keys(FACTS).map(fact => (
        <FactChips
          key={fact}
          fact={fact}
          facts={field.value}
          onChange={field.onChange}
        />
      ))}
    </>
  );
}
