export const ticketDefinitions = {};
