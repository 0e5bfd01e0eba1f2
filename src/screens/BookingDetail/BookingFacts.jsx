import {formatOptions} from '@ongi/rules/bookings/formatOptions';
import {formatInstant} from '@ongi/rules/format';
import {useTranslation} from 'react-i18next';
import {Fact} from '../../components/layout/Row.jsx';

export function BookingFacts({booking}) {
  const {t} = useTranslation();
  const {status, confirmedStart, options, preferences} = booking;
  const facts = [
    {
      icon: 'calendar-check-outline',
      label:
        status === 'canceled' ? 'detail.formerTime' : 'detail.confirmedTime',
      // While a booking is confirmed, its time is the page's heading.
      text:
        status !== 'confirmed' &&
        confirmedStart &&
        formatInstant(confirmedStart),
    },
    {
      icon: 'calendar-clock-outline',
      label: 'detail.requestedTimes',
      text: formatOptions(options),
    },
    {
      icon: 'account-multiple-outline',
      label: 'detail.party',
      text: t('terms.guests', {count: booking.partySize}),
    },
    {
      icon: 'tune-variant',
      label: 'form.preferences',
      text: preferences.map(key => t(`terms.preferences.${key}`)).join(', '),
    },
    {icon: 'note-text-outline', label: 'form.note', text: booking.note},
    {
      icon: 'file-document-outline',
      label: 'policy.title',
      text: booking.refundPolicy,
    },
  ];
  return facts
    .filter(({text}) => text)
    .map(({icon, label, text}) => (
      <Fact key={icon} icon={icon} label={t(`bookings.${label}`)}>
        {text}
      </Fact>
    ));
}
