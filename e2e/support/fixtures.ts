import {
  test as base,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { signIn } from './actions.ts';
import { ApiClient, type LoginName } from './ApiClient.ts';
import { createScreenInspector, type Inspection } from './screenInspector.ts';
import { TestServer, type ServerOptions } from './TestServer.ts';

export { expect } from '@playwright/test';

export interface ProjectOptions extends ServerOptions {
  inspection: Inspection;
}

interface Fixtures {
  server: TestServer;
  /** Sara Lind's API session. */
  hrApi: ApiClient;
  /** Daniel Okafor's API session. */
  employeeApi: ApiClient;
  /** Signs in on another phone, which has its own storage. */
  openSecondPhone(
    loginName: LoginName,
    options?: BrowserContextOptions,
  ): Promise<Page>;
  /** Checks or photographs the current state of `page`, depending on the project. */
  inspectScreen(name: string): Promise<void>;
}

/** Each test gets its own server and database. `test.use` changes the ServerOptions. */
export const test = base.extend<ProjectOptions & Fixtures>({
  seed: ['accounts', { option: true }],
  // Friday, 11:20 in Europe/Berlin.
  startTime: ['2027-01-08T10:20:00Z', { option: true }],
  settings: [{}, { option: true }],
  inspection: ['accessibility', { option: true }],

  server: async ({ seed, startTime, settings }, provide, testInfo) => {
    const server = new TestServer();
    await server.startServer({ seed, startTime, settings });
    await provide(server);
    await server.stopServer();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server.log', { body: server.log });
    }
  },
  baseURL: ({ server }, provide) => provide(server.previewUrl),
  hrApi: async ({ server }, provide) =>
    provide(await ApiClient.signIn(server.apiUrl, 'hr')),
  employeeApi: async ({ server }, provide) =>
    provide(await ApiClient.signIn(server.apiUrl, 'employee')),

  openSecondPhone: async ({ browser, baseURL }, provide) => {
    const pages: Page[] = [];
    await provide(async (loginName, options) => {
      const page = await browser.newPage({ baseURL, ...options });
      pages.push(page);
      await signIn(page, loginName);
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
  },
  inspectScreen: async ({ page, inspection }, provide) =>
    provide(await createScreenInspector(page, inspection)),
});
