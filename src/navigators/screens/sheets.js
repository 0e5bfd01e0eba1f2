export const sheetsScreens = {};
