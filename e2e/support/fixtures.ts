import { expect, test as baseTest } from '@playwright/test';

interface Fixtures {
  /** The URL of every request to a host other than loopback. Each is blocked, and fails the test. */
  externalRequests: string[];
  /** Every uncaught exception in the page. Each fails the test. */
  pageErrors: string[];
}

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function isExternalUrl({ protocol, hostname }: URL): boolean {
  return protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(hostname);
}

export const test = baseTest.extend<Fixtures>({
  externalRequests: [
    async ({ context }, runTest) => {
      const urls: string[] = [];
      await context.route(isExternalUrl, (route) => {
        urls.push(route.request().url());
        return route.abort('internetdisconnected');
      });
      await runTest(urls);
      expect(urls, 'requests to external hosts').toEqual([]);
    },
    { auto: true },
  ],
  pageErrors: [
    async ({ context }, runTest) => {
      const messages: string[] = [];
      context.on('weberror', (webError) => messages.push(webError.error().stack || webError.error().message));
      await runTest(messages);
      expect(messages, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
