import {generateKeyPair} from 'node:crypto';
import {promisify} from 'node:util';

export async function newKeys(type, options) {
  const {publicKey, privateKey} = await promisify(generateKeyPair)(
    type,
    options,
  );
  return {publicKey, pem: privateKey.export({type: 'pkcs8', format: 'pem'})};
}
