const ID = /^[0-9a-f]{8}-[0-9a-f-]{27}$/;
const VISIT_CODE = /^[0-9A-Z]{6}$/;

const mapFunctions = (api, change, prefix = '') =>
  Object.fromEntries(
    Object.entries(api).map(([key, member]) => {
      const changed = {
        function: () => change(member, prefix + key),
        object: () => mapFunctions(member, change, `${prefix}${key}.`),
      }[typeof member];
      return [key, changed ? changed() : member];
    }),
  );

export function functionNamesOf(api) {
  const names = [];
  mapFunctions(api, (member, name) => names.push(name));
  return names.sort();
}

/** An API that also writes each call's reply or refusal into `transcript`. */
export const transcribed = (api, transcript) =>
  mapFunctions(api, (call, name) => (...args) => {
    const result = call(...args);
    result.then?.(
      reply => transcript.push({name, reply}),
      ({status, code, message, details}) =>
        transcript.push({name, status, code, message, details}),
    );
    return result;
  });

/** Numbers the ids, visit codes and cursors, which each side makes in its own way. */
export function comparable(transcript) {
  const seen = [];
  function numbered(value) {
    if (!seen.includes(value)) {
      seen.push(value);
    }
    return `#${seen.indexOf(value)}`;
  }
  function visit(value, key) {
    if (Array.isArray(value)) {
      return value.map(visit);
    }
    if (value && typeof value === 'object') {
      const keys = Object.keys(value).sort();
      return Object.fromEntries(
        keys.map(each => [each, visit(value[each], each)]),
      );
    }
    if (key === 'nextCursor') {
      return Boolean(value);
    }
    const isOwn = ID.test(value) || (key === 'code' && VISIT_CODE.test(value));
    return isOwn ? numbered(value) : value;
  }
  return visit(transcript);
}
