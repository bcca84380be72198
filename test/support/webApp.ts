import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';
import { listen } from '@quoin/server/http/listen';
import express from 'express';
import { runExpo } from '../../dev/expoCli';
import { fromRoot } from '../../dev/paths';

const EXPORTED = fromRoot('dev/web/dist');

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', hasTouch: true };

const UNWANTED_FEATURES = [
  // For every new context, Chromium would spend a second on its address bar and a spare process.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess',
  // This list takes the place of Playwright's own. These would call other hosts,
  'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
  // and these get in its way.
  'AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync,PaintHolding',
  'DestroyProfileOnBrowserClose,HttpsFirstBalancedModeAutoEnable,HttpsUpgrades',
];

export function chromiumOptions() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  const args = [
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${UNWANTED_FEATURES.join()}`,
  ];
  return { executablePath, args };
}

/** Minifying takes a quarter of a cold export's time, so it is left to whoever times the app. */
export function exportWebApp({ minify = false } = {}) {
  const flags = ['--platform', 'web', '--output-dir', EXPORTED, ...(minify ? [] : ['--no-minify'])];
  // Metro would leave a core idle, which on two doubles its time.
  const workers = ['--max-workers', `${Math.min(availableParallelism(), 4)}`];
  return runExpo(fromRoot('dev/web'), ['export', ...flags, ...workers], {
    NODE_OPTIONS: '--max-semi-space-size=64',
  });
}

export async function serveWebApp() {
  const site = express()
    .use(express.static(EXPORTED, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORTED }));
  const listener = await listen(site, 0, '127.0.0.1');
  return { url: `http://localhost:${listener.port}`, close: () => listener.close(0) };
}
