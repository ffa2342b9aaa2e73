import type { Page } from '@playwright/test';

/** Makes the statements that match `pattern` fail or hang, from now on and after a restart. */
export async function injectSqliteFault(page: Page, fault: 'error' | 'stall', pattern: RegExp) {
  const interceptStatements = ([faultName, patternSource]: readonly [string, string]) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.type === 'prepare' && new RegExp(patternSource).test(message.data.source)) {
        if (faultName === 'stall') return;
        message.data.source = 'injected syntax error';
      }
      postMessage.call(this, message);
    };
  };
  const options = [fault, pattern.source] as const;
  await page.addInitScript(interceptStatements, options);
  await page.evaluate(interceptStatements, options);
}
