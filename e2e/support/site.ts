/** Serves the web build on a free local port. */
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Page } from '@playwright/test';
import sirv from 'sirv';

export async function serveBuild(folder = 'dist') {
  if (!existsSync(`${folder}/index.html`))
    throw new Error(`There is no web build in ${folder}. Run \`npm run build:web\` first.`);
  const server = createServer(sirv(folder)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  return {
    url,
    /** Opens the app on a device that has these values stored under their keys. */
    async open(page: Page, stored: Record<string, unknown> = {}) {
      await page.addInitScript((entries) => {
        for (const [key, value] of entries)
          if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(value));
      }, Object.entries(stored));
      await page.goto(url);
      await page.getByTestId('neck').waitFor();
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

export type Site = Awaited<ReturnType<typeof serveBuild>>;
