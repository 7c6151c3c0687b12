import type { Me } from '@padel/contract';
import { POINTS_PER_ROUND, type MatchRules, type Slot } from '@padel/rules';
import type { MatchSetup, SetupPlayer } from '@padel/sync';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { cache } from '@/lib/storage';
import { useDefaultRacket } from './rackets';
import { useSyncEngine } from './scoring-engine';
import { useMe } from './session';

export type { SetupPlayer };

/** New match's form. A seat that is missing from `players` is empty. */
export type SetupForm = Required<MatchSetup> & { firstServer: Slot };

export type Seatable = Pick<Me, 'id' | 'displayName' | 'avatarUrl' | 'level' | 'levelMatches'>;

type Defaults = Pick<Me, 'defaultFormat' | 'defaultDeuceRule'>;
type Remembered = Defaults & { form: SetupForm };

const NAME = 'last-setup';

/** Golden Point is Fast4's own rule, so choosing that format preselects it. */
export function withFormat(rules: MatchRules, format: MatchRules['format']): MatchRules {
  return { ...rules, format, deuceRule: format === 'fast4' ? 'golden' : rules.deuceRule };
}

export function seated(slot: Slot, user: Seatable): SetupPlayer {
  return { slot, userId: user.id, name: user.displayName, avatarUrl: user.avatarUrl, level: user.level, levelMatches: user.levelMatches };
}

/** The last set-up, except that a default which was changed in Settings since then wins. */
function nextSetup(me: Me, last: Remembered | null): SetupForm {
  const { defaultFormat, defaultDeuceRule } = me;
  const form = last?.form ?? {
    rules: { format: defaultFormat, deuceRule: defaultDeuceRule, setsToWin: 2, finalSet: null, pointsPerRound: POINTS_PER_ROUND.usual },
    players: [seated(1, me)],
    firstServer: 1,
    venue: null,
    racket: null,
  };
  let { rules } = form;
  if (last?.defaultFormat !== defaultFormat) rules = withFormat(rules, defaultFormat);
  if (last && last.defaultDeuceRule !== defaultDeuceRule) rules = { ...rules, deuceRule: defaultDeuceRule };
  return { ...form, rules };
}

/** What New match opens with. `ready` is false for the moment it takes to read the last set-up. */
export function useNextSetup(): { setup: SetupForm; ready: boolean } {
  const me = useMe();
  const racket = useDefaultRacket();
  const [last, setLast] = useState<Remembered | null>();
  useFocusEffect(useCallback(() => void cache.read<Remembered>(me.id, NAME).then(setLast), [me.id]));
  return { setup: { ...nextSetup(me, last ?? null), ...(racket && { racket }) }, ready: last !== undefined };
}

/** Starts the match with all four `players` and remembers the form. Resolves to its id, or to null if it could not be stored. */
export function useBeginMatch(): (form: SetupForm, players: SetupPlayer[]) => Promise<string | null> {
  const engine = useSyncEngine();
  const { id: userId, defaultFormat, defaultDeuceRule } = useMe();
  return async (form, players) => {
    const { rules, venue, racket, firstServer } = form;
    const finalSet = rules.format !== 'americano' && rules.setsToWin === 2 ? rules.finalSet : null;
    const id = await engine.create({ rules: { ...rules, finalSet }, players, venue, racket });
    if (!id) return null;
    if (firstServer !== 1) await engine.scorer(id).pickServer(firstServer);
    await cache.write(userId, NAME, { form, defaultFormat, defaultDeuceRule } satisfies Remembered);
    return id;
  };
}
