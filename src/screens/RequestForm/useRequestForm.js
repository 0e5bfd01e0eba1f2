import {withoutTimes} from '@ongi/rules/bookings/draft';
import {requestSchema} from '@ongi/rules/bookings/schemas';
import {refusals} from '@ongi/rules/refusals';
import {useLeaveGuard} from '../../components/forms/LeaveGuard.jsx';
import {useSchemaForm} from '../../components/forms/useSchemaForm.js';
import {useSendRequest} from './useSendRequest.js';

/** A change of time starts from what its original has already shared. */
const startingValues = (programId, original) => ({
  programId,
  replacesId: original?.id ?? null,
  options: [],
  partySize: original?.partySize ?? 1,
  note: original?.note ?? '',
  preferences: original?.preferences ?? [],
  consent: Boolean(original?.note || original?.preferences.length),
});

export function useRequestForm({programId, original, onOutdated}) {
  const {send, showSent} = useSendRequest();
  const form = useSchemaForm({
    schema: requestSchema,
    defaultValues: startingValues(programId, original),
    async onSubmit(request) {
      const booking = await send(request).catch(refusal => {
        if (refusal.refusedTimes) {
          const kept = withoutTimes(request.options, refusal.refusedTimes);
          form.setValue('options', kept, {shouldDirty: true});
        }
        if (refusal.code !== refusals.offline.code) {
          onOutdated();
        }
        throw refusal;
      });
      allowLeaving();
      showSent(booking);
    },
  });
  const hasInput = form.formState.isDirty;
  const {question, allowLeaving} = useLeaveGuard(hasInput);
  return {form, hasInput, leaveQuestion: question};
}
