export default async function photos() {}
