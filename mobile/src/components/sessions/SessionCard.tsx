import type { SessionPreview, SessionResponse } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateCard, Tag } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { joinFacts } from '@/lib/format';

const TONES = { pending: 'violet', yes: 'green', maybe: 'gold', no: 'neutral' } as const;

export function ResponseTag({ response }: { response: SessionResponse }): ReactElement {
  const { t } = useTranslation('sessions');
  return <Tag tone={TONES[response]} label={t(`response.${response}`)} />;
}

export function SessionCard({ session: { id, title, startAt, venue, state, response } }: { session: SessionPreview }): ReactElement {
  const { t } = useTranslation('sessions');
  const dates = useDates();
  return (
    <DateCard
      date={startAt}
      title={title}
      facts={joinFacts(dates.dayAndTime(startAt), venue?.name)}
      color={state === 'planned' ? 'violet' : 'muted'}
      trailing={state === 'planned' ? response && <ResponseTag response={response} /> : <Tag tone="coral" label={t(`state.${state}`)} />}
      onPress={() => router.push(`/session/${id}`)}
    />
  );
}
