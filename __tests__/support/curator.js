import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

/** Runs `npm run curator` with only the given settings, and gives how it ended. */
export const runCuratorCommand = (settings, ...words) =>
  promisify(execFile)('npm', ['run', '--silent', 'curator', '--', ...words], {
    env: {...process.env, DATABASE_URL: '', ...settings},
  }).then(
    output => ({code: 0, ...output}),
    failure => failure,
  );

/** Calls under /admin as a new curator: `succeed` gives the body, and `attempt` the reply. */
export async function curatorCalls(server) {
  const curator = await server.addCurator();
  const through = call => (method, path, body) =>
    call(method, `/admin${path}`, {as: curator, body});
  return {
    curator,
    succeed: through(server.succeed),
    attempt: through(server.call),
  };
}

export const field = (page, name) =>
  page.getByRole('textbox', {name, exact: true});
