import {path} from './client.js';

export const accountCalls = ({signedIn}) => ({
  get: () => signedIn.get('/me'),
  update: changes => signedIn.put('/me', changes),
  confirm: (method, proof) => signedIn.post(path`/me/confirm/${method}`, proof),
  requestEmailCode: email => signedIn.post('/me/email/code', {email}),
  setEmail: details => signedIn.put('/me/email', details),
  setPassword: password => signedIn.put('/me/password', {password}),
  link: (provider, proof) =>
    signedIn.post(path`/me/methods/${provider}`, proof),
  unlink: method => signedIn.delete(path`/me/methods/${method}`),
  previewDeletion: () => signedIn.get('/me/deletion'),
  remove: () => signedIn.delete('/me'),
  sendFeedback: feedback => signedIn.post('/feedback', feedback),
});
