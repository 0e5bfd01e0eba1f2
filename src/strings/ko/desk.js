export default {};

export const problems = {};
