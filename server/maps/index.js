export default async function maps() {}
