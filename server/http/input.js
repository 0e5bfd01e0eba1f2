import {id, parseInput, z} from '@ongi/rules/fields';

export const idParams = z.object({id});

/** Route schemas are zod schemas, and handlers get the cleaned values. */
export function readInputWithZod(app) {
  app.setValidatorCompiler(({schema, httpPart}) => input => {
    try {
      return {value: parseInput(schema, input ?? {}, httpPart)};
    } catch (error) {
      return {error};
    }
  });

  // Clients often label a call as JSON even when it has nothing to send.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null, {}) : parseJson(request, body, done),
  );
}
