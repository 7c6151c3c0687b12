import type { PlaySession } from '@padel/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '@/components/ui';
import { usableData } from '@/components/ui/QueryView';
import { usePlaySessionQuery } from '@/store/sessions';

/** Draws a screen for the session in the route, or says why there is none. */
export function SessionLoader({ children }: { children: (session: PlaySession) => ReactElement }): ReactElement {
  const { t } = useTranslation('sessions');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlaySessionQuery({ params: { id } });
  const session = usableData(query);
  if (session) return children(session);
  return (
    <Screen title={t('session')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
