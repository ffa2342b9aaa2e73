export const attachmentDefinitions = {};
