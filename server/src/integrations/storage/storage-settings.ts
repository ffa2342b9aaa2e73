export const storageSettingsShape = {};
