import {Chip, ChipRow} from './Chip.jsx';

export function ViewChips({label, views, current, labelOf, onSelect}) {
  return (
    <ChipRow role="radiogroup" label={label}>
      {views.map(view => (
        <Chip
          key={view}
          role="radio"
          label={labelOf(view)}
          selected={view === current}
          onPress={() => onSelect(view)}
        />
      ))}
    </ChipRow>
  );
}
