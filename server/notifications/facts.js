import {timesOf} from '@ongi/rules/bookings/slots';
import {reasonKeyOf} from '@ongi/rules/bookings/vocabulary';
import {wording} from '@ongi/rules/bookings/wording';
import {
  formatDuration,
  formatInstant,
  formatPrice,
  formatSlot,
} from '@ongi/rules/format';
import {joined} from './parts.js';

const inLanguage = (language, english, korean) =>
  (language === 'ko' && korean) || english;

const listed = (times, language) =>
  joined(times.map(time => formatSlot(time, language)));

const originalTime = ({booking, language}) =>
  booking.originalStart && formatInstant(booking.originalStart, language);

/** Each puts one fact into words, or gives nothing when the booking lacks it. */
export const facts = {
  time: ({booking, language}) =>
    formatInstant(booking.confirmedStart, language),
  earlierTime: originalTime,
  currentTime: originalTime,
  requestedTimes: ({booking, language}) =>
    listed(timesOf(booking.options), language),
  firstRequestedTime({booking, language, words}) {
    const [first, ...others] = timesOf(booking.options);
    const time = formatInstant(first.start, language);
    return others.length > 0 ? words.orOthers(time, others.length) : time;
  },
  suggestedTimes: ({booking, language}) =>
    listed(booking.suggestedTimes, language),
  place: ({place, language}) => inLanguage(language, place.name, place.nameKo),
  program({booking, language}) {
    const title = inLanguage(
      language,
      booking.programTitle,
      booking.programTitleKo,
    );
    return joined([title, formatDuration(booking.durationMin, language)], ', ');
  },
  guest: ({booking}) => booking.travelerName,
  party: ({booking, words}) => words.guests(booking.partySize),
  code: ({booking}) => booking.code,
  price: ({booking, language}) => formatPrice(booking.priceKrw, language),
  address: ({place}) => place.address,
  forDriver: ({place}) =>
    place.addressKo && joined([place.nameKo, place.addressKo]),
  station: ({place}) => place.nearestStation,
  phone: ({place}) => place.phone,
  policy: ({booking}) => booking.refundPolicy,
  reason({booking, language}) {
    const reason = booking.declineReason ?? booking.cancelReason;
    return wording[language].reasons[reasonKeyOf(reason)] ?? reason;
  },
  message: ({notice, language}) =>
    wording[language].visitMessages[notice.message],
};
