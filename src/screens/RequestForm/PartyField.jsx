import {MAX_PARTY_SIZE} from '@ongi/rules/bookings/limits';
import {memo} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../../components/controls/Chip.jsx';
import {Section} from '../../components/layout/Section.jsx';

const SIZES = Array.from({length: MAX_PARTY_SIZE}, (_, index) => index + 1);

export const PartyField = memo(function SizeOfParty({control}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'partySize'});
  return (
    <Section title={t('bookings.form.party')}>
      <ChipGroup role="radiogroup" label={t('bookings.form.party')}>
        {SIZES.map(count => (
          <Chip
            key={count}
            role="radio"
            label={t('terms.guests', {count})}
            selected={field.value === count}
            onPress={() => field.onChange(count)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
});
