export default async function notifications() {}
