export default async function live() {}
