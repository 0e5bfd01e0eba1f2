import {findAbusiveWord} from './abuse.js';

/** All that the public learns of a person. `name` is null when it cannot be shown. */
export function presentAuthor({travelerId, displayName, country}) {
  const [firstName] = displayName.split(/\s/);
  const isShowable = !firstName.includes('@') && !findAbusiveWord(firstName);
  return {id: travelerId, name: isShowable ? firstName : null, country};
}
