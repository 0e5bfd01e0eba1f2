import {STATUS_CODES} from 'node:http';
import {ACCESS_RULES} from '@ongi/rules/accounts/roles';
import {z} from '@ongi/rules/fields';
import {forms} from './forms.js';
import {documentedRoutes} from './replies/index.js';
import {refusal} from './shapes/refusal.js';

const INPUT_PARTS = ['params', 'querystring', 'headers', 'body'];

function override({jsonSchema}) {
  // Zod spells each format out as a long pattern as well.
  if (jsonSchema.format || jsonSchema.$ref) {
    delete jsonSchema.pattern;
    delete jsonSchema.allOf;
  }
  // Clients must not break when a reply gains a field.
  if (jsonSchema.additionalProperties === false) {
    delete jsonSchema.additionalProperties;
  }
}

/** `transform` is for @fastify/swagger. It collects the named shapes in `schemas`. */
export function createTransform() {
  const schemas = {};

  function jsonSchemaOf(schema, io) {
    // Wrapped, so that a named shape is referred to even when it is the whole.
    const wrapped = z.toJSONSchema(z.array(schema), {io, override});
    const {items, $defs} = JSON.parse(
      JSON.stringify(wrapped).replaceAll('#/$defs/', '#/components/schemas/'),
    );
    Object.assign(schemas, $defs);
    return items;
  }

  function responseOf(reply, description) {
    if (reply.types?.length === 0) {
      return {description, type: 'null'};
    }
    const content = reply.types
      ? Object.fromEntries(
          reply.types.map(type => [
            type,
            {schema: {type: 'string', format: 'binary'}},
          ]),
        )
      : {'application/json': {schema: jsonSchemaOf(reply, 'output')}};
    return {description, content};
  }

  function transform({schema, url, route}) {
    const name = `${route.method} ${url}`;
    if (!documentedRoutes.has(name)) {
      throw new Error(`${name} has no entry in server/openapi/replies`);
    }
    const {tag, replies} = documentedRoutes.get(name);
    const roles = ACCESS_RULES[route.config.access];
    const given = {body: forms[name], ...schema};
    const inputs = INPUT_PARTS.filter(part => given[part]).map(part => [
      part,
      jsonSchemaOf(given[part], 'input'),
    ]);
    const responses = Object.entries(replies).map(([status, reply]) => [
      status,
      responseOf(reply, STATUS_CODES[status]),
    ]);
    return {
      url,
      schema: {
        ...schema,
        ...Object.fromEntries(inputs),
        tags: [tag],
        description: roles ? `Roles: ${roles.join(', ')}.` : undefined,
        security: roles ? [{accessToken: []}] : [],
        response: {
          ...Object.fromEntries(responses),
          default: responseOf(refusal, 'A refusal'),
        },
      },
    };
  }

  return {transform, schemas};
}
