export default async function sheets() {}
