export default async function feedback() {}
