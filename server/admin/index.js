export default async function admin() {}
