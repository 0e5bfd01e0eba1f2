import {areasOf, byFrequency} from '@ongi/rules/places/cards';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, toggled} from '../../components/controls/Chip.jsx';
import {FilterGroup} from './FilterGroup.jsx';

const AREAS_AT_FIRST = 6;
const MORE_AREAS = 30;

/** Cities, then their districts, each with the best stocked first. */
function areasIn(cards) {
  const known = cards.map(areasOf).filter(areas => areas.length > 0);
  const cities = byFrequency(known.map(([city]) => city).sort());
  return [...new Set([...cities, ...byFrequency(known.flat().sort())])];
}

export function AreaFilter({cards, chosen, onChange}) {
  const {t} = useTranslation();
  const areas = useMemo(() => areasIn(cards), [cards]);
  const [limit, setLimit] = useState(AREAS_AT_FIRST);
  const [chosenBefore] = useState(chosen);
  return (
    <FilterGroup title={t('discover.filter.area')}>
      <Chip
        plain
        label={t('discover.filter.anywhere')}
        selected={chosen.length === 0}
        onPress={() => onChange([])}
      />
      {[...new Set([...areas.slice(0, limit), ...chosenBefore])].map(area => (
        <Chip
          key={area}
          plain
          label={area}
          selected={chosen.includes(area)}
          onPress={() => onChange(toggled(chosen, area))}
        />
      ))}
      {areas.length > limit && (
        <Chip
          role="button"
          icon="plus"
          label={t('discover.filter.moreAreas')}
          onPress={() => setLimit(limit + MORE_AREAS)}
        />
      )}
    </FilterGroup>
  );
}
