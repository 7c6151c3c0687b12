import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingMatch } from '@/components/history/MissingMatch';
import { Summary } from '@/components/history/Summary';
import { useShownMatch } from '@/components/history/useShownMatch';

export default function MatchSummary(): ReactElement {
  const { t } = useTranslation('history');
  const { id, ended } = useLocalSearchParams<{ id: string; ended?: string }>();
  const shown = useShownMatch(id);
  if (!shown.match) return <MissingMatch title={t('summary.title')} shown={shown} />;
  return <Summary key={id} match={shown.match} points={shown.points} view={shown.view} justEnded={!!ended} />;
}
