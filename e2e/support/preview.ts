import type {Page} from '@playwright/test';

/** Resolves once the app has rendered and run its scenario's steps; rejects if the page throws first. */
async function loadPreview(page: Page, navigate: () => Promise<unknown>): Promise<void> {
  const pageError = new Promise((_, reject) => page.once('pageerror', reject));
  const previewReady = navigate().then(() =>
    page.waitForFunction(() => window.preview !== undefined),
  );
  await Promise.race([previewReady, pageError]);
}

export async function openPreview(page: Page, query: Record<string, string> = {}): Promise<void> {
  await loadPreview(page, () => page.goto(`/?${new URLSearchParams(query)}`));
}

/** Reloads the page, which keeps the stored data as an app restart does. */
export async function restartApp(page: Page): Promise<void> {
  await loadPreview(page, () => page.reload());
}
