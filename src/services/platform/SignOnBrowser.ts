export type SignOnBrowser = object;
