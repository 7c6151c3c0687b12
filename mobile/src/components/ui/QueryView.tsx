import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/lib/errors';
import { isGone, isUnreachable } from '@/lib/http';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

/** The part of an RTK Query hook's result that the kit reads. */
export type QueryState<Data> = { data?: Data; currentData?: Data; error?: unknown; isFetching?: boolean; refetch: () => unknown };

/** After a failure, `data` may still answer the search or filter before this one. */
export function usableData<Data>({ data, currentData, error }: QueryState<Data>): Data | undefined {
  if (!error) return data;
  return isGone(error) ? undefined : currentData;
}

type Props<Data> = {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  /** One line in place of a whole empty state, for a card among others. */
  compact?: boolean;
  /** Shown when the server says that there is no such thing. */
  missing?: ReactNode;
};

/** Shows the data, even an old copy, and otherwise says why there is none. */
export function QueryView<Data>({ query, children, compact, missing }: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const { error, isFetching } = query;
  const data = usableData(query);
  const gone = isGone(error);

  if (data !== undefined) return <>{children(data)}</>;
  if (!error || isFetching) return <Spinner />;
  if (gone && missing) return <>{missing}</>;

  const offline = isUnreachable(error);
  const retry = gone ? undefined : { label: t('retry'), onPress: () => void query.refetch() };
  const icon = offline ? 'cloud-offline-outline' : 'alert-circle-outline';
  if (compact) return <Notice tone="neutral" icon={icon} text={offline ? t('offlineTitle') : errorText(error)} action={retry} />;
  const title = offline ? t('offlineTitle') : gone ? t('goneTitle') : t('failedTitle');
  return <EmptyState icon={icon} tone={offline ? 'gold' : 'coral'} title={title} message={errorText(error)} action={retry} />;
}
