import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditMatch } from '@/components/history/EditMatch';
import { MissingMatch } from '@/components/history/MissingMatch';
import { useShownMatch } from '@/components/history/useShownMatch';
import { useMe } from '@/store/session';

export default function EditMatchScreen(): ReactElement {
  const { t } = useTranslation('history');
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const shown = useShownMatch(id);
  const { match, view } = shown;
  if (!match) return <MissingMatch title={t('summary.edit')} shown={shown} />;
  if (match.ownerId !== me.id || !match.endedAt) return <Redirect href={`/match/${id}`} />;
  return <EditMatch match={match} view={view} />;
}
