import type { Match } from '@padel/contract';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resultText } from '@/components/scoring/format';
import { nameMoment } from '@/components/scoring/moment';
import { Pads } from '@/components/scoring/Pads';
import { Column, IconButton, Inline, Text, useDebounced } from '@/components/ui';
import { haptics } from '@/lib/haptics';
import { keepAwake } from '@/lib/keepAwake';
import type { Outcome, ScorerView } from '@/store/scoring';

/** A tap that is confirmed this quickly does not make the status flicker. */
const SLOW_MS = 600;

const felt = (outcome: Outcome): void => (outcome === 'done' ? haptics.tap() : haptics.warning());

export function PadsFace({ match, scorer, onEnd }: { match: Match; scorer: ScorerView; onEnd: () => void }): ReactElement {
  const { t } = useTranslation('scoring');
  const { t: syncText } = useTranslation('sync');
  const { waiting, unsent, connection } = scorer;
  const behind = (useDebounced(unsent, SLOW_MS) && unsent) || connection !== 'online';
  const delay =
    waiting > 0 ? syncText('tag.waiting', { count: waiting }) : syncText(connection === 'online' ? 'tag.sending' : 'tag.offline');
  const moment = nameMoment(match, t);
  useEffect(() => keepAwake(), []);

  return (
    <Column grow gap="xs">
      <Column gap="none">
        <Text variant="figure" color="white" heading={1} center numberOfLines={1} testID="watch-games">
          {resultText(match)}
        </Text>
        <Text variant="label" color={moment.weight === 'calm' ? 'onGreen' : 'lime'} center numberOfLines={1}>
          {moment.text}
        </Text>
      </Column>
      <Pads compact match={match} disabled={!scorer.canScore} onPoint={(team) => void scorer.tap(team).then(felt)} />
      <Inline gap="xs">
        <IconButton
          onDark
          icon="arrow-undo"
          label={t('scorer.undo')}
          disabled={!scorer.canUndo}
          onPress={() => void scorer.undo().then(felt)}
        />
        <Text variant="label" color={behind ? 'gold' : 'onGreen'} grow center numberOfLines={2} role="status">
          {behind ? delay : syncText('tag.synced')}
        </Text>
        <IconButton onDark icon="flag" label={t('scorer.end')} onPress={onEnd} />
      </Inline>
    </Column>
  );
}
