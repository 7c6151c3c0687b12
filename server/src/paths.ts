import { fileURLToPath } from 'node:url';

// This file and the built server, dist/server/main.js, both lie two folders below the package's root.
export const inPackage = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_FOLDER = inPackage('server/migrations');
export const WEB_FOLDER = inPackage('dist/web');
