import type { Page } from '@playwright/test';

const PROBLEM = { status: 500, code: 'internal_error', detail: '' };

/** Leaves the matching requests unanswered. */
export function holdRequests(page: Page, url: RegExp) {
  return page.route(url, () => undefined);
}

/** Answers the matching requests with the server's problem document for status 500. */
export function failRequests(page: Page, url: RegExp) {
  return page.route(url, (route) =>
    route.fulfill({ status: 500, contentType: 'application/problem+json', json: PROBLEM }),
  );
}
