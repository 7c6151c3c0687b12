import type { Attachment, MessageCard } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { handleOf, nameOf } from '@/components/friends/names';
import { resultText, teamName } from '@/components/scoring/format';
import { Avatar, Row } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { formatLevel, joinFacts } from '@/lib/format';
import { attachmentIcons } from './attachments';

export function AttachedCard({ type, card }: { type: Attachment['type']; card: MessageCard | null }): ReactElement {
  const { t } = useTranslation('messages');
  const dates = useDates();
  const icon = attachmentIcons[type];

  switch (card?.type) {
    case undefined:
      return <Row icon={icon} label={t(`kind.${type}`)} detail={t('unavailable')} />;
    case 'friend': {
      const { user } = card;
      if (user.deleted) return <Row icon={icon} label={nameOf(user)} />;
      return (
        <Row
          leading={<Avatar name={user.displayName} url={user.avatarUrl} />}
          label={user.displayName}
          detail={joinFacts(handleOf(user), formatLevel(user.level))}
          onPress={() => router.push(`/player/${user.id}`)}
        />
      );
    }
    case 'session':
      return (
        <Row
          icon={icon}
          label={card.title}
          detail={joinFacts(dates.dayAndTime(card.startAt), card.cancelled && t('cancelled'))}
          onPress={() => router.push(card.joinCode ? `/join/${card.joinCode}` : `/session/${card.id}`)}
        />
      );
    case 'tournament':
      return (
        <Row
          icon={icon}
          label={card.name}
          detail={joinFacts(dates.date(`${card.startDate}T12:00`), card.venue)}
          onPress={() => router.push(`/tournament/${card.id}`)}
        />
      );
    case 'match':
      return (
        <Row
          icon={icon}
          label={t('versus', { a: teamName(card.match, 'A'), b: teamName(card.match, 'B') })}
          detail={joinFacts(resultText(card.match), dates.day(card.match.startedAt))}
          onPress={() => router.push(card.match.state === 'live' ? `/match/${card.id}/watch` : `/match/${card.id}`)}
        />
      );
  }
}
