import {formatDuration, formatSlot} from '@ongi/rules/format';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../strings/Language.jsx';

/** How the desk's screens name times, places and programs in the desk's language. */
export function useDeskWords() {
  const {t} = useTranslation();
  const language = useLanguage();
  const either = (english, korean) => (language === 'ko' && korean) || english;
  return {
    t,
    language,
    timeText: time => formatSlot(time, language),
    placeName: place => either(place.name, place.nameKo),
    partyText: ({partySize}) => t('terms.guests', {count: partySize}),
    guestName: ({traveler}) => traveler?.displayName ?? t('desk.deletedGuest'),
    programText: booking =>
      [
        either(booking.programTitle, booking.programTitleKo),
        formatDuration(booking.durationMin, language),
      ]
        .filter(Boolean)
        .join(' · '),
  };
}
