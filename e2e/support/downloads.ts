import { buffer } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { getButton } from './actions.ts';

/** Taps a button and returns what it shares. The preview downloads what a phone passes to its share sheet. */
export async function captureSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await buffer(await download.createReadStream()),
  };
}
