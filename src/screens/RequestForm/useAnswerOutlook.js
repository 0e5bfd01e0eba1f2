import {answerOutlook} from '@ongi/rules/bookings/answerTime';
import {formatInstant} from '@ongi/rules/format';
import {useTranslation} from 'react-i18next';
import {useAnswerTimeQuery} from '../../store/bookings.js';
import {useServerNow} from '../../store/clock.js';

/** When a place should answer a request sent at `sentAt`, or else sent now. */
export function useAnswerOutlook(place, sentAt) {
  const {t} = useTranslation();
  const now = useServerNow();
  const {typicalMinutes} = useAnswerTimeQuery(place.id).currentData ?? {};
  const {kind, at} = answerOutlook(place, {
    typicalMinutes,
    sentAt: sentAt ?? now,
    now,
  });
  const time = at && formatInstant(at);
  return {at, text: t(`bookings.outlook.${kind}`, {time})};
}
