import { resources } from '@/locales';
import { toApiError } from './http';
import { i18n } from './i18n';

const featureNamespaces = Object.keys(resources.en);

/** A sentence for the player: the feature's own `errors.<code>`, else the shared one, else the server's message. */
export function errorText(error: unknown): string {
  const { code, message } = toApiError(error);
  const keys = [...featureNamespaces.map((namespace) => `${namespace}:errors.${code}`), `errors:${code}`];
  const known = code !== 'unknown' && keys.find((key) => i18n.exists(key));
  return known ? i18n.t(known, { defaultValue: message, message }) : message || i18n.t('errors:unknown');
}
