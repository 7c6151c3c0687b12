// Writes the service worker that lets the exported web app open with no network.
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const folder = process.argv[2] ?? join(import.meta.dirname, '../dist/web');

const { count, size, warnings } = await generateSW({
  globDirectory: folder,
  swDest: join(folder, 'service-worker.js'),
  // Not the QR scanner's wasm, which is large and of no use without the server.
  globPatterns: ['**/*.{html,js,css,woff2,png,ico,webmanifest}'],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  // A file with a hash in its name comes from the browser's cache instead of being downloaded twice.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|socket\.io|\.well-known)\//],
  // An open page loads its screens lazily and needs its own version's files, so an update waits until all pages are closed.
  skipWaiting: false,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});

if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker keeps ${count} files (${Math.round(size / 1024)} KB) for use offline.`);
