export const oidcSettingsShape = {};
