import {
  formatNightBefore,
  formatSlot,
  isAfterMidnight,
} from '@ongi/rules/format';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../strings/Language.jsx';
import {Chip, ChipGroup} from '../controls/Chip.jsx';
import {useSteadyHandler} from '../hooks/useSteadyHandler.js';
import {Stack} from '../layout/Layout.jsx';
import {Text} from '../Text.jsx';

const PART_ENDS = {
  morning: '12:00',
  afternoon: '17:00',
  evening: '21:00',
  night: '24:00',
};

const partOf = slot =>
  isAfterMidnight(slot)
    ? 'afterMidnight'
    : Object.keys(PART_ENDS).find(part => slot < PART_ENDS[part]);

const SlotChip = memo(function ChipOfSlot({
  date,
  slot,
  language,
  selected,
  onPress,
}) {
  return (
    <Chip
      label={slot}
      aria-label={formatSlot({date, slot}, language)}
      selected={selected}
      plain
      onPress={() => onPress(slot)}
    />
  );
});

/** One date's slots, grouped by the part of the day. */
export function SlotChips({date, slots, selected, onPress}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const press = useSteadyHandler(onPress);
  return [...new Set(slots.map(partOf))].map(part => {
    const label = t(`common.dayParts.${part}`, {
      night: formatNightBefore(date, language),
    });
    return (
      <Stack key={part} gap="none">
        <Text variant="caption">{label}</Text>
        <ChipGroup label={label}>
          {slots
            .filter(slot => partOf(slot) === part)
            .map(slot => (
              <SlotChip
                key={slot}
                date={date}
                slot={slot}
                language={language}
                selected={selected.includes(slot)}
                onPress={press}
              />
            ))}
        </ChipGroup>
      </Stack>
    );
  });
}
