import { test as baseTest } from '@playwright/test';
import { type ApiServer, startApiServer } from '@/e2e/support/api-server';

const FIRST_SHARED_PORT = 8200;
const FIRST_PRIVATE_PORT = 8300;

type TestFixtures = {
  /** A server of the test's own, which it may stop. */
  privateServer: ApiServer;
  openScenario: (name: string, server?: ApiServer) => Promise<void>;
};

export const test = baseTest.extend<TestFixtures, { sharedServer: ApiServer }>({
  sharedServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide, { parallelIndex, project }) => {
      const server = await startApiServer(FIRST_SHARED_PORT + parallelIndex, project.use.baseURL);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  async privateServer({ baseURL }, provide, { parallelIndex }) {
    const server = await startApiServer(FIRST_PRIVATE_PORT + parallelIndex, baseURL);
    await provide(server);
    await server.stop();
  },
  async openScenario({ page, sharedServer }, provide) {
    page.on('console', (message) => {
      if (message.type() === 'error') console.error(message.text());
    });
    await provide(async (name, server = sharedServer) => {
      await page.goto(`/preview.html?scenario=${name}&api=${server.url}`);
    });
  },
});
