import type { Slot, Team } from '@padel/rules';
import { movesBetween, pointsByAnswer, teamsOf } from './answers';
import type { Courier } from './courier';
import { draftMatch } from './draft';
import { chain, isClosed, isRunning, type Content, type Move } from './items';
import { isSameRally } from './reconcile';
import type { MatchRecord } from './record';
import type { Answer, EngineOptions, MatchSetup, Outcome, Parked, Prompt } from './types';

type Plan = { content: Content; replaces?: string[] } | Extract<Outcome, 'refused' | 'asked'>;

/** What a player can do to one match. Each action waits for those before it, so quick taps keep their order. */
export class Scorer {
  prompt: Prompt | null = null;
  private onConfirm: (() => Promise<Outcome>) | undefined;

  constructor(
    private readonly record: MatchRecord,
    private readonly courier: Courier,
    private readonly options: EngineOptions,
    private readonly onPrompt: () => void,
  ) {}

  create = (setup: MatchSetup): Promise<Outcome> =>
    this.act((now) => ({ content: draftMatch(this.record.id, this.options.userId, setup, now) }));

  tap = (team: Team): Promise<Outcome> =>
    this.act((now) => {
      const { shown, copy } = this.record;
      const last = copy.log[shown.events.length - 1];
      const counted = last && last.deviceId !== this.options.deviceId && isSameRally(last, { team, undo: false, createdAt: now });
      if (!counted || !shown.canScore) return this.point(team, now);
      this.ask({ kind: 'repeat', team, countedOn: last.deviceKind }, () => this.act((later) => this.point(team, later)));
      return 'asked';
    });

  undo = (): Promise<Outcome> =>
    this.act((now) => (this.record.shown.canUndo ? { content: this.taps([{ team: null, undo: true, createdAt: now }]) } : 'refused'));

  pickServer = (slot: Slot): Promise<Outcome> =>
    this.act(() => {
      const { canScore, points, events } = this.record.shown;
      return canScore ? { content: { kind: 'server', pick: { atPoint: points.length, slot }, seq: events.length } } : 'refused';
    });

  end = (): Promise<Outcome> =>
    this.act((now) => {
      const { match, points } = this.record.shown;
      if (!match || isClosed(match)) return 'refused';
      return { content: { kind: 'end', points: teamsOf(points).join(''), at: now }, replaces: this.idsOf('end') };
    });

  saveNote = (note: string): Promise<Outcome> =>
    this.act(() => {
      if (!this.record.shown.match) return 'refused';
      this.record.clearRefusal('note');
      return { content: { kind: 'note', note: note.trim() }, replaces: this.idsOf('note') };
    });

  saveMvp = (slot: Slot | null): Promise<Outcome> =>
    this.act(() => {
      const { match } = this.record.shown;
      if (!match || isRunning(match)) return 'refused';
      this.record.clearRefusal('mvp');
      return { content: { kind: 'mvp', slot }, replaces: this.idsOf('mvp') };
    });

  answer = (questionId: string, answer: Answer): Promise<Outcome> =>
    this.act((now) => {
      const { match, events, points, questions } = this.record.shown;
      const dispute = this.record.outbox.disputes.find(({ id }) => id === questionId);
      if (!match || !dispute || questions.length === 0) return 'refused';
      const moves = movesBetween(points, pointsByAnswer(match, events, dispute)[answer], now);
      return { content: this.taps(moves), replaces: dispute.from === 'watch' ? [dispute.id] : dispute.taps.map(({ id }) => id) };
    });

  retry = async (what: Parked['what']): Promise<void> => {
    const playedOn = this.record.shown.parked.some((parked) => parked.what === what && parked.code === 'played_on');
    this.record.clearRefusal(what);
    if (playedOn) await this.end();
    this.courier.refresh();
    await this.courier.wake();
  };

  discard = async (what: Parked['what']): Promise<void> => {
    if (what === 'match') return this.record.erase();
    const outcome = await this.act(() => ({ content: this.taps([]), replaces: this.idsOf(what) }));
    if (outcome === 'done') this.record.clearRefusal(what);
  };

  /** "Add another" or "Try again". */
  confirmPrompt = async (): Promise<Outcome> => {
    const confirm = this.onConfirm;
    this.dismissPrompt();
    return confirm ? confirm() : 'refused';
  };

  dismissPrompt = (): void => this.ask(null, undefined);

  private ask(prompt: Prompt | null, onConfirm: Scorer['onConfirm']): void {
    this.prompt = prompt;
    this.onConfirm = onConfirm;
    this.onPrompt();
  }

  private point(team: Team, now: string): Plan {
    return this.record.shown.canScore ? { content: this.taps([{ team, undo: false, createdAt: now }]) } : 'refused';
  }

  private taps(moves: Pick<Move, 'team' | 'undo' | 'createdAt'>[]): Content {
    const { newId, deviceId } = this.options;
    const own = moves.map((move) => ({ ...move, id: newId(), deviceId }));
    return { kind: 'taps', taps: chain(this.record.shown.events, own) };
  }

  private idsOf(what: Exclude<Parked['what'], 'match'>): string[] {
    const { live, held, disputes, picks, end, mvp, note } = this.record.outbox;
    const { match } = this.record.copy;
    // In a match that still runs, disputed taps are a question and not parked.
    const disputed =
      match && isClosed(match)
        ? disputes.flatMap((dispute): { id: string }[] => (dispute.from === 'watch' ? [dispute] : dispute.taps))
        : [];
    return { taps: [...live, ...held, ...disputed], server: picks, end: [end], mvp: [mvp], note: [note] }[what].flatMap(
      (entry) => entry?.id ?? [],
    );
  }

  private act(planFor: (now: string) => Plan, now = new Date(this.options.clock.now()).toISOString()): Promise<Outcome> {
    return this.record.inTurn(async () => {
      const plan = planFor(now);
      if (typeof plan === 'string') return plan;
      try {
        await this.record.add(this.options.newId(), plan.content, plan.replaces);
      } catch {
        this.ask({ kind: 'unsaved' }, () => this.act(planFor, now));
        return 'failed';
      }
      if (this.prompt?.kind === 'repeat') this.dismissPrompt();
      this.record.tidy();
      void this.courier.run();
      return 'done';
    });
  }
}
