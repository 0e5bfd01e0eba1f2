import {parse} from 'lossless-json';

// Two calls in a row must fit within the app's 15 seconds.
export const CALL_TIMEOUT_MS = 5000;

/** The provider says that the proof is no good. Any other error is an outage. */
export class ProofRefused extends Error {}

export const bearer = token => ({authorization: `Bearer ${token}`});

function readJson(text) {
  try {
    // Kakao's ids do not fit a JavaScript number, so every number stays text.
    return parse(text, null, String) ?? {};
  } catch {
    return {};
  }
}

/** A GET, or a POST when there is a `form`. A reply that is not JSON reads as `{}`. */
export async function callProvider(url, {headers, form}) {
  const reply = await fetch(url, {
    method: form ? 'POST' : 'GET',
    headers,
    body: form && new URLSearchParams(form),
    redirect: 'error',
    signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
  });
  const {ok, status} = reply;
  return {ok, status, body: readJson(await reply.text())};
}

/** Names only the codes: a provider's own words can quote a token. */
export const unexpected = ({status, body}) =>
  new Error(
    `HTTP ${status} ${body.error ?? body.code ?? body.resultcode ?? ''}`,
  );
