export const TICKET_PROCESS_KINDS = {};
