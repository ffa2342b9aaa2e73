export type FileStorage = object;
