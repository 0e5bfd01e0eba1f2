import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/overlays/Toast.jsx';
import {useAnswerBookingMutation} from '../../store/desk.js';
import {useRetrySafe} from '../../store/useRetrySafe.js';

/**
 * Gives the function that confirms, declines, completes or cancels a booking.
 * `onSettled` gets null, or the refusal when somebody else's change came first.
 * Any other refusal is thrown, as it can be tried again.
 */
export function useAnswer({id}, verb, onSettled) {
  const {t} = useTranslation();
  const toast = useToast();
  const [trigger] = useAnswerBookingMutation();
  const send = useRetrySafe(trigger);
  return async input => {
    try {
      await send({...input, id, verb});
      toast(t(`desk.done.${verb}`));
      onSettled(null);
    } catch (refusal) {
      if (refusal.status !== 409) {
        throw refusal;
      }
      onSettled(refusal);
    }
  };
}
