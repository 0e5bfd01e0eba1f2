import {formatSlot} from '@ongi/rules/format';
import {openState} from '@ongi/rules/places/schedule';
import {koreaDate} from '@ongi/rules/time';
import {useTranslation} from 'react-i18next';
import {Fact} from '../../components/layout/Row.jsx';
import {Text} from '../../components/Text.jsx';
import {useServerNow} from '../../store/clock.js';

export function OpenNow({place}) {
  const {t} = useTranslation();
  const now = useServerNow();
  const {open, until, next} = openState(place, now);
  const opensAt =
    next && (next.date === koreaDate(now) ? next.slot : formatSlot(next));
  return (
    <Fact icon="clock-outline">
      <Text weight="bold" color={open ? 'brand' : 'danger'}>
        {t(open ? 'discover.hours.openNow' : 'discover.hours.closedNow')}
      </Text>
      {until && ` · ${t('discover.hours.until', {time: until})}`}
      {opensAt && ` · ${t('discover.hours.opensAt', {time: opensAt})}`}
    </Fact>
  );
}
