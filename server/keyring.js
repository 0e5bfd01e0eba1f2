import {createHmac, hkdfSync} from 'node:crypto';
import {EncryptJWT, jwtDecrypt} from 'jose';

/** Everything that is keyed by the server's SECRET. */
export function createKeyring(secret) {
  const keyFor = use => new Uint8Array(hkdfSync('sha256', secret, '', use, 32));
  const digestKey = keyFor('digest');
  const sealKey = keyFor('seal');

  return {
    digest: (...parts) =>
      createHmac('sha256', digestKey).update(JSON.stringify(parts)).digest(),
    seal: value =>
      new EncryptJWT({value})
        .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
        .encrypt(sealKey),
    unseal: async sealed => (await jwtDecrypt(sealed, sealKey)).payload.value,
  };
}
