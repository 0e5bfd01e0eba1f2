import {PROVIDER_NAMES} from '@ongi/rules/accounts/methods';
import {providerRefusals} from '@ongi/rules/accounts/refusals';
import {Refusal} from '@ongi/rules/refusals';
import {useState} from 'react';
import {useDevice} from '../../device/context.js';
import {useAttempt} from '../hooks/useAttempt.js';

/**
 * `start(provider)` runs its login and hands `{provider, proof}` to `onProof`,
 * unless it is canceled. `usable` are those of `offered` that this device has.
 */
export function useProviderLogin(offered = [], onProof) {
  const {logins} = useDevice();
  const [latest, setLatest] = useState(null);
  const {attempt, pending, problem} = useAttempt(async provider => {
    setLatest(provider);
    const proof = await logins[provider]().catch(() => {
      throw new Refusal(providerRefusals.unfinished(PROVIDER_NAMES[provider]));
    });
    if (proof) {
      await onProof({provider, proof});
    }
  });
  return {
    usable: offered.filter(provider => logins[provider]),
    start: provider => pending || attempt(provider),
    running: pending ? latest : null,
    problem,
  };
}
