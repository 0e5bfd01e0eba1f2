import {MAX_DAYS_AHEAD} from '@ongi/rules/bookings/limits';
import {formatDate} from '@ongi/rules/format';
import {addDays, koreaDate} from '@ongi/rules/time';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/controls/Chip.jsx';
import {Bone, Skeleton} from '../../components/skeleton/Skeleton.jsx';
import {lazyPart} from '../../components/states/lazyPart.jsx';
import {Notice} from '../../components/states/Notice.jsx';
import {useServerNow} from '../../store/clock.js';
import {FilterGroup} from './FilterGroup.jsx';

const Calendar = lazyPart(
  async () => (await import('../../components/calendar/Calendar.jsx')).Calendar,
);

export function DateFilter({date, onChange}) {
  const {t} = useTranslation();
  const today = koreaDate(useServerNow());
  const [picking, setPicking] = useState(false);
  const shortcuts = {anyDay: null, today, tomorrow: addDays(today, 1)};
  const isPicked = !Object.values(shortcuts).includes(date);

  function choose(choice) {
    setPicking(false);
    onChange(choice);
  }

  return (
    <>
      <FilterGroup title={t('discover.filter.date')}>
        {Object.entries(shortcuts).map(([name, value]) => (
          <Chip
            key={name}
            role="radio"
            label={t(`discover.filter.${name}`)}
            selected={value === date}
            onPress={() => choose(value)}
          />
        ))}
        <Chip
          role="button"
          aria-expanded={picking}
          icon="calendar-outline"
          label={isPicked ? formatDate(date) : t('discover.filter.pickDate')}
          selected={isPicked}
          onPress={() => setPicking(!picking)}
        />
      </FilterGroup>
      {picking && (
        <Calendar
          first={today}
          last={addDays(today, MAX_DAYS_AHEAD)}
          opensOn={date ?? today}
          selected={[date]}
          onPress={choose}
          meanwhile={
            <Skeleton>
              <Bone height={288} />
            </Skeleton>
          }
          otherwise={<Notice tone="bad" message={t('common.loadFailed')} />}
        />
      )}
    </>
  );
}
