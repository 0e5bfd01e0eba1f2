import base64 from 'base64-js';
import {createSession} from './session.js';
import {createTransport, withinTimeout} from './transport.js';

function verbs(perform) {
  const call = request =>
    withinTimeout(signal => perform({...request, signal}));
  return {
    get: (url, params, options) =>
      call({method: 'get', url, params, ...options}),
    post: (url, data = {}, options) =>
      call({method: 'post', url, data, ...options}),
    put: (url, data = {}, options) =>
      call({method: 'put', url, data, ...options}),
    delete: (url, options) => call({method: 'delete', url, ...options}),
    /** Gives a file for `device.files.save`. */
    async download(url, params, {name, type}) {
      const bytes = await call({
        method: 'get',
        url,
        params,
        responseType: 'arraybuffer',
      });
      return {name, type, base64: base64.fromByteArray(new Uint8Array(bytes))};
    },
  };
}

/** A template tag that keeps each value inside its own path segment. */
export const path = (parts, ...values) =>
  String.raw(parts, ...values.map(encodeURIComponent));

/** The options that make a write safe to send again. */
export const keyed = retryKey => ({headers: {'idempotency-key': retryKey}});

/** `anyone` makes calls that need no account, and `signedIn` those that do. */
export function createClient({serverUrl, secrets, storage, emit}) {
  const send = createTransport({
    serverUrl,
    onServerTime: serverTime => emit({type: 'time', serverTime}),
  });
  const session = createSession({send, secrets, storage, emit});
  const sendWithToken = request =>
    session.withToken(token =>
      send({
        ...request,
        headers: {...request.headers, authorization: `Bearer ${token}`},
      }),
    );
  return {
    serverUrl,
    session,
    anyone: verbs(send),
    signedIn: verbs(sendWithToken),
  };
}
