import {formatPrice} from '@ongi/rules/format';
import {findPlaces, PRICE_CAPS_KRW} from '@ongi/rules/places/filter';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {Chip} from '../../components/controls/Chip.jsx';
import {Inline} from '../../components/layout/Layout.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {AreaFilter} from './AreaFilter.jsx';
import {countedPlaces} from './counts.js';
import {DateFilter} from './DateFilter.jsx';
import {FilterGroup} from './FilterGroup.jsx';

/** Counts the places while filters are tried, and applies them only when asked. */
export function FilterSheet({cards, filters, onApply, onClose}) {
  const {t} = useTranslation();
  const [draft, setDraft] = useState(filters);
  const change = changes => setDraft({...draft, ...changes});
  const count = findPlaces(cards, draft).length;

  function apply() {
    onApply(draft);
    onClose();
  }

  const footer = (
    <Inline>
      <Button
        kind="outline"
        label={t('discover.filter.reset')}
        onPress={() => change({area: [], maxPriceKrw: null, openOn: null})}
      />
      <Button
        grow
        aria-live="polite"
        label={t('discover.filter.show', {counted: countedPlaces(t, count)})}
        onPress={apply}
      />
    </Inline>
  );
  return (
    <Sheet title={t('discover.filter.title')} footer={footer} onClose={onClose}>
      <DateFilter date={draft.openOn} onChange={openOn => change({openOn})} />
      <FilterGroup title={t('discover.filter.price')} role="radiogroup">
        {[null, ...PRICE_CAPS_KRW].map(maxPriceKrw => (
          <Chip
            key={String(maxPriceKrw)}
            role="radio"
            label={
              maxPriceKrw
                ? t('discover.filter.upTo', {price: formatPrice(maxPriceKrw)})
                : t('discover.filter.anyPrice')
            }
            selected={maxPriceKrw === draft.maxPriceKrw}
            onPress={() => change({maxPriceKrw})}
          />
        ))}
      </FilterGroup>
      <AreaFilter
        cards={cards}
        chosen={draft.area}
        onChange={area => change({area})}
      />
    </Sheet>
  );
}
