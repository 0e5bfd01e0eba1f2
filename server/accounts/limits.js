import {DAY_MS, HOUR_MS, MINUTE_MS} from '@ongi/rules/time';
import ipaddr from 'ipaddr.js';

const limit = (name, max, windowMs) => ({name, max, windowMs});

// A whole hotel can share one IP address, so its limits are wide. One IP address
// cannot use up an account's limit, and so cannot lock its owner out.
export const LIMITS = {
  failuresPerAccountAndIp: limit('failures/account+ip', 10, 15 * MINUTE_MS),
  failuresPerAccount: limit('failures/account', 60, HOUR_MS),
  failuresPerIp: limit('failures/ip', 300, 15 * MINUTE_MS),
  codesPerAddress: limit('codes/address', 10, DAY_MS),
  codesPerUser: limit('codes/user', 10, DAY_MS),
  codesPerIp: limit('codes/ip', 500, HOUR_MS),
};

/** What counts as one IP address. An IPv6 subscriber has a whole /64 to pick from. */
export function networkOf(ip) {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/**
 * Runs `attempt`, which throws when it fails, within the limits on failures.
 * A try is counted first and given back after, or parallel tries would all pass.
 */
export async function countingFailures({rateLimits}, {ip, account}, attempt) {
  const network = networkOf(ip);
  const counts = [
    account && [LIMITS.failuresPerAccountAndIp, [account, network]],
    account && [LIMITS.failuresPerAccount, account],
    [LIMITS.failuresPerIp, network],
  ].filter(Boolean);
  const giveBack = () =>
    Promise.all(counts.map(count => rateLimits.refund(...count)));

  // Narrowest first: a try that it refuses costs the wider limits nothing.
  for (const count of counts) {
    await rateLimits.spend(...count);
  }
  const result = await attempt().catch(async error => {
    if (error.status >= 500) {
      await giveBack();
    }
    throw error;
  });
  await giveBack();
  return result;
}
