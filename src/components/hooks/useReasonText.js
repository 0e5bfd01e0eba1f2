import {reasonKeyOf} from '@ongi/rules/bookings/vocabulary';
import {useTranslation} from 'react-i18next';

/** Why a booking was canceled: a listed reason in the reader's language, free text as written. */
export function useReasonText({declineReason, cancelReason}) {
  const {t} = useTranslation();
  const reason = declineReason ?? cancelReason;
  const key = reasonKeyOf(reason);
  return key ? t(`terms.reasons.${key}`) : reason;
}
