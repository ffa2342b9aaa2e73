export const smsSettingsShape = {};
