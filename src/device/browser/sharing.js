export const copy = text => navigator.clipboard.writeText(text);

export async function share({title, url}) {
  if (!navigator.share) {
    await copy(url);
    return 'copied';
  }
  return navigator.share({title, url}).then(
    () => 'shared',
    () => 'canceled',
  );
}
