import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, toggled} from '../../components/controls/Chip.jsx';

const ValueChip = memo(function ChipOfValue({
  filter,
  value,
  onChange,
  ...props
}) {
  const toggle = before => ({[filter]: toggled(before[filter], value)});
  return <Chip {...props} onPress={() => onChange(toggle)} />;
});

/** A row of chips for one filter. `words` is where the strings name it and its values. */
export const ChoiceChips = memo(function ChipsOfFilter({
  filter,
  words,
  allLabel,
  values,
  chosen,
  onChange,
}) {
  const {t} = useTranslation();
  return (
    <ChipRow label={t(`discover.${words}`)}>
      <Chip
        plain
        label={allLabel}
        selected={chosen.length === 0}
        onPress={() => onChange({[filter]: []})}
      />
      {values.map(value => (
        <ValueChip
          key={value}
          filter={filter}
          value={value}
          label={t(`catalog.${words}.${value}`)}
          selected={chosen.includes(value)}
          onChange={onChange}
        />
      ))}
    </ChipRow>
  );
});
