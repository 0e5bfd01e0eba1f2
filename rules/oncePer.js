/** Remembers what `derive` made of an object, for as long as that object lives. */
export function oncePer(derive) {
  const made = new WeakMap();
  return source =>
    made.get(source) ?? made.set(source, derive(source)).get(source);
}
