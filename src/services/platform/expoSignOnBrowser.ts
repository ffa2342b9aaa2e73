import type { SignOnBrowser } from './SignOnBrowser';

export const expoSignOnBrowser: SignOnBrowser = {};
