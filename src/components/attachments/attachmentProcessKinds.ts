export const ATTACHMENT_PROCESS_KINDS = {};
