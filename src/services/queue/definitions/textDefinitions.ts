export const textDefinitions = {};
