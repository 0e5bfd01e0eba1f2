export default async function reviews() {}
