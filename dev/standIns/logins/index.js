import {PROVIDERS} from '@ongi/rules/accounts/methods';
import {choice, z} from '@ongi/rules/fields';
import {startApple} from './apple.js';
import {startKakao} from './kakao.js';
import {startNaver} from './naver.js';

/**
 * Each provider's `login({account, name, email})` gives what its login on a
 * phone would, and `revoked` lists the accounts that Ongi has unlinked.
 */
export async function startLoginStandIns({clock}) {
  const all = await Promise.all([
    startApple({clock}),
    startKakao(),
    startNaver(),
  ]);
  const [apple, kakao, naver] = all;
  const providers = {apple, kakao, naver};

  async function routes(app) {
    app.post('/logins/:provider', {
      config: {access: 'anyone'},
      schema: {
        summary: "Log in at a provider's stand-in",
        params: z.object({provider: choice(PROVIDERS)}),
        body: z.object({
          account: z.string(),
          name: z.string().optional(),
          email: z.string().optional(),
        }),
      },
      handler: ({params, body}) => providers[params.provider].login(body),
    });
  }

  return {
    ...providers,
    routes,
    setOutage(isOn) {
      apple.down = naver.down = isOn;
      kakao.faults = isOn ? Infinity : 0;
    },
    environment: Object.assign({}, ...all.map(each => each.environment)),
    close: () => Promise.all(all.map(each => each.close())),
  };
}
