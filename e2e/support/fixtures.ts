// Every browser test runs on a copy of the production build outside the checkout, and fails on a
// page error or on a request to another host.
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base, expect } from '@playwright/test';

import { serveDirectory } from '../../scripts/serveDirectory';
import { AppDriver } from './AppDriver';

export async function serveBuildCopy() {
  const directory = await mkdtemp(join(tmpdir(), 'stopline-'));
  await cp('dist', directory, { recursive: true });
  const server = await serveDirectory(directory);
  const dispose = () => {
    server.close();
    return rm(directory, { recursive: true });
  };
  return { directory, origin: server.origin, dispose };
}

export const test = base.extend({
  build: [
    async ({}, provide) => {
      const build = await serveBuildCopy();
      await provide(build);
      await build.dispose();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ build }, provide) => provide(build.origin),

  context: async ({ context }, provide) => {
    const faults = [];
    context.on('weberror', (webError) => faults.push(webError.error().stack));
    await context.route(
      (url) => url.hostname !== '127.0.0.1',
      (route) => {
        faults.push(`Unexpected request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(context);
    expect(faults).toEqual([]);
  },

  app: ({ page }, provide) => provide(new AppDriver(page)),
});

export { expect };
