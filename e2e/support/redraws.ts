import type {Page} from '@playwright/test';

/** Listens as React's developer tools do, and notes the test id around each component that was drawn again. */
export const watchRedraws = (page: Page) =>
  page.addInitScript(`
    window.redrawn = new Set();
    const PERFORMED_WORK = 1;
    const walk = fiber => {
      for (; fiber; fiber = fiber.sibling) {
        if (fiber.flags & PERFORMED_WORK) {
          let host = fiber;
          while (host && !(host.stateNode instanceof Element)) host = host.child;
          if (host) redrawn.add(host.stateNode.closest('[data-testid]')?.dataset.testid ?? host.stateNode.textContent);
        }
        if (fiber.child !== fiber.alternate?.child) walk(fiber.child);
      }
    };
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_id, root) => walk(root.current.child),
    };`);

export const redrawnSinceLast = (page: Page) =>
  page.evaluate<string[]>('[[...redrawn], redrawn.clear()][0]');
