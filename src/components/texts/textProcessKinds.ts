export const TEXT_PROCESS_KINDS = {};
