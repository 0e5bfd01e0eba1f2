import {
  formatNightBefore,
  formatSlot,
  isAfterMidnight,
} from '@ongi/rules/format';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../strings/Language.jsx';
import {Chip, ChipGroup} from '../controls/Chip.jsx';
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

/** One date's slots, grouped by the part of the day. */
export function SlotChips({date, slots, selected, onPress}) {
  const {t} = useTranslation();
  const language = useLanguage();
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
              <Chip
                key={slot}
                label={slot}
                aria-label={formatSlot({date, slot}, language)}
                selected={selected.includes(slot)}
                plain
                onPress={() => onPress(slot)}
              />
            ))}
        </ChipGroup>
      </Stack>
    );
  });
}
