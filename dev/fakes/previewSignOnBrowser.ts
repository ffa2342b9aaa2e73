import type { SignOnBrowser } from '@/services/platform/SignOnBrowser';

export const previewSignOnBrowser: SignOnBrowser = {};
