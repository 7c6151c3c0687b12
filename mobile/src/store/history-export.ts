import { http } from '@/lib/http';
import { saveFile } from '@/lib/saveFile';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };
const TIMEOUT_MS = 120_000;

export type ExportType = keyof typeof MIME_TYPES;

export async function exportMatches(type: ExportType): Promise<void> {
  const params = { type, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
  const { data } = await http.get<ArrayBuffer>('/api/history/export', { params, responseType: 'arraybuffer', timeout: TIMEOUT_MS });
  await saveFile(`padel-matches.${type}`, MIME_TYPES[type], data);
}
