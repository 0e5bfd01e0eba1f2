export async function loadSampleData() {}
