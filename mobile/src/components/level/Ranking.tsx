import type { RankedPlayer } from '@padel/contract';
import { LEVEL } from '@padel/rules';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, List, Notice, QueryView, Row, Rows, Section, Segmented, Sheet, Text } from '@/components/ui';
import { formatChange, formatLevel, joinFacts } from '@/lib/format';
import { useLevelRankingQuery } from '@/store/levels';
import { useMe } from '@/store/session';

type Order = 'level' | 'change30Days';
type Placed = RankedPlayer & { place: number };

const SHOWN = 8;

/** Ties share the place. */
function ranked(players: RankedPlayer[], order: Order): Placed[] {
  const sorted = [...players].sort((a, b) => b[order] - a[order]);
  return sorted.map((player) => ({ ...player, place: sorted.findIndex((other) => other[order] === player[order]) + 1 }));
}

function RankRow({ player, order, onLeave }: { player: Placed; order: Order; onLeave: () => void }): ReactElement {
  const { t } = useTranslation(['level', 'common']);
  const isMe = player.id === useMe().id;
  const [level, change] = [formatLevel(player.level), formatChange(player.change30Days)];
  const open = (): void => {
    onLeave();
    router.push(`/player/${player.id}`);
  };
  return (
    <Row
      testID="rank"
      highlighted={isMe}
      leading={<Avatar name={player.displayName} url={player.avatarUrl} />}
      label={joinFacts(String(player.place), isMe ? t('common:you') : player.displayName)}
      detail={joinFacts(
        order === 'level' ? t('in30Days', { change }) : t('ranking.levelIs', { level }),
        player.levelMatches < LEVEL.settlingMatches && t('ranking.settling'),
      )}
      trailing={
        <Text variant="figure" color={player[order] < 0 ? 'coral' : 'green'}>
          {order === 'level' ? level : change}
        </Text>
      }
      onPress={isMe ? undefined : open}
    />
  );
}

export function Ranking(): ReactElement {
  const { t } = useTranslation('level');
  const me = useMe();
  const query = useLevelRankingQuery();
  const [order, setOrder] = useState<Order>('level');
  const [showingAll, setShowingAll] = useState(false);
  const close = (): void => setShowingAll(false);
  const rowOf = (player: Placed): ReactElement => <RankRow key={player.id} player={player} order={order} onLeave={close} />;

  const table = (players: Placed[]): ReactElement => {
    const top = players.filter(({ id }, index) => index < SHOWN || id === me.id);
    const options = [
      { value: 'level', label: t('ranking.byLevel') },
      { value: 'change30Days', label: t('ranking.byChange') },
    ] as const;
    return (
      <>
        <Segmented label={t('ranking.order')} options={options} value={order} onChange={setOrder} />
        <Rows>{top.map(rowOf)}</Rows>
        {top.length < players.length && (
          <Button variant="text" label={t('ranking.showAll', { total: players.length })} onPress={() => setShowingAll(true)} />
        )}
        <Sheet visible={showingAll} scroll={false} title={t('ranking.title')} onClose={close}>
          <List grouped items={players} keyOf={({ id }) => id} renderItem={rowOf} />
        </Sheet>
      </>
    );
  };
  const addFriends = { label: t('ranking.addFriends'), onPress: () => router.push('/friends') };

  return (
    <Section title={t('ranking.title')}>
      <QueryView compact query={query}>
        {({ items }) =>
          items.length > 1 ? (
            table(ranked(items, order))
          ) : (
            <Notice tone="green" icon="people" text={t('ranking.alone')} action={addFriends} />
          )
        }
      </QueryView>
    </Section>
  );
}
