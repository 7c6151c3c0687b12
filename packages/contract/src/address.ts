/** Splits a route key into its method and its path under `/api`, with the parameters filled in. Needs no zod, so the app may import it. */
export function addressOf(key: string, params: object = {}): { method: string; path: string } {
  const [method = '', template = ''] = key.split(' ');
  const values: Record<string, unknown> = { ...params };
  return { method, path: `/api${template.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(values[name])))}` };
}
