import type { SessionAnswer, SessionPreview } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '@/components/friends/names';
import { ChipGroup, Column, Notice, Row, Rows, Text } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { useMe } from '@/store/session';

const ANSWERS = ['yes', 'maybe', 'no'] as const;

type Props = { session: SessionPreview; onAnswer: (response: SessionAnswer) => void };

/** What, when and where, and the question to a guest. */
export function SessionFacts({ session: { title, host, startAt, durationMin, venue, state, response }, onAnswer }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const dates = useDates();
  const me = useMe();
  return (
    <>
      <Column gap="xs">
        <Text variant="title" heading={2}>
          {title}
        </Text>
        <Text color="muted">{t('hostedBy', { name: nameOf(host) })}</Text>
      </Column>
      {state !== 'planned' && <Notice tone="coral" text={t(`closed.${state}`)} />}
      <Rows>
        <Row icon="time-outline" label={dates.dayAndTime(startAt)} detail={dates.duration(durationMin)} />
        {venue && (
          <Row
            icon="location-outline"
            label={venue.name}
            onPress={() => router.push({ pathname: '/venue/[id]', params: { id: venue.id } })}
          />
        )}
      </Rows>
      {state === 'planned' && host.id !== me.id && (
        <ChipGroup<SessionAnswer>
          label={t('answer.question')}
          options={ANSWERS.map((value) => ({ value, label: t(`answer.${value}`) }))}
          value={response === 'pending' ? null : response}
          onChange={onAnswer}
        />
      )}
    </>
  );
}
