import {Refusal, refusals} from '@ongi/rules/refusals';
import axios from 'axios';

const TIMEOUT_MS = 15_000;

/** Gives up by our own timer, as a platform's may never fire on a silent server. */
export function withinTimeout(work) {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Refusal(refusals.offline));
      controller.abort();
    }, TIMEOUT_MS);
    work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function refusalOf({status, data: body, headers}) {
  // A download that is refused gets its JSON as bytes.
  const isJsonBytes =
    body instanceof ArrayBuffer && headers['content-type']?.includes('json');
  const data = isJsonBytes ? JSON.parse(new TextDecoder().decode(body)) : body;
  if (typeof data?.code !== 'string') {
    // A proxy answered in the server's place.
    return new Refusal(
      status === 413 ? refusals.tooLarge : refusals.unavailable,
    );
  }
  const {code, message, ...details} = data;
  return new Refusal({status, code, message}, details);
}

/** Sends one request and gives the reply's body, or throws a `Refusal`. */
export function createTransport({serverUrl, onServerTime}) {
  const http = axios.create({
    baseURL: serverUrl,
    paramsSerializer: {indexes: null},
    validateStatus: null,
  });

  return async function send(request) {
    const reply = await http.request(request).catch(() => {
      throw new Refusal(refusals.offline);
    });
    const serverTime = reply.headers['ongi-time'];
    if (serverTime) {
      onServerTime(Number(serverTime));
    }
    if (reply.status >= 400) {
      throw refusalOf(reply);
    }
    if (!serverTime) {
      // A hotel's Wi-Fi sign-in page answers every address with 200.
      throw new Refusal(refusals.offline);
    }
    return reply.data;
  };
}
