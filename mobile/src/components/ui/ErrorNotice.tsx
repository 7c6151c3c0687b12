import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/lib/errors';
import { isUnreachable } from '@/lib/http';
import { Notice } from './Notice';

/** Says why something failed, and offers to try again when the server was out of reach. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => unknown }): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const retry = onRetry && isUnreachable(error) ? { label: t('retry'), onPress: onRetry } : undefined;
  return <Notice tone="coral" text={errorText(error)} action={retry} />;
}
