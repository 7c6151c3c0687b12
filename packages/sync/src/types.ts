import type { DeviceKind, Match, MatchPlayer, Presence, RouteInput, RouteKey, RouteReply, SetAsideTaps } from '@padel/contract';
import type { MatchRules, Score, Slot, Team } from '@padel/rules';

/** Values are JSON. */
export type Storage = {
  keys(): Promise<string[]>;
  /** Null for a value that is missing or damaged. */
  read(key: string): Promise<unknown>;
  /** Rejects when the value was not stored. */
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  /** Reports keys that another engine on the same storage changed, such as a second browser tab. */
  watch?(onChange: (key: string) => void): () => void;
};

/** `status` is 0 when no answer came, and `code` is null when the answer was not the API's own. */
export type Failure = { ok: false; status: number; code: string | null; message: string };
export type Reply<Data> = { ok: true; data: Data } | Failure;

/** Never rejects, and gives up on a silent request by itself. */
export type Transport = <Key extends RouteKey>(route: Key, input: RouteInput<Key>) => Promise<Reply<RouteReply<Key>>>;

export type Clock = {
  now(): number;
  /** Returns a function that cancels the timer. */
  after(ms: number, run: () => void): () => void;
};

export type EngineOptions = {
  /** Whose outbox this is. Engines with different owners never see each other's records. */
  owner: string;
  userId: string;
  deviceId: string;
  deviceKind: DeviceKind;
  storage: Storage;
  transport: Transport;
  clock: Clock;
  newId(): string;
  random(): number;
  /** For a device that cannot ask its player: sends taps that disagree to the server instead. May be repeated. */
  handOver?(matchId: string, taps: SetAsideTaps): Promise<Reply<unknown>>;
  /** The server took a new match, an ending or a note, so what else shows matches is out of date. */
  onDelivered?(matchId: string): void;
};

export type SetupPlayer = { slot: Slot; name: string } & Partial<Pick<MatchPlayer, 'userId' | 'avatarUrl' | 'level' | 'levelMatches'>>;

/** A new match, with what it takes to show it before the server has seen it. A player without `userId` is a guest. */
export type MatchSetup = {
  rules: MatchRules;
  players: SetupPlayer[];
  venue?: Match['venue'];
  racket?: MatchPlayer['racket'];
};

export type Point = { id: string; team: Team; createdAt: string; typed: boolean };

/** `asked`: another device just counted this rally. `failed`: it could not be stored. Both leave a `prompt` on the view. */
export type Outcome = 'done' | 'refused' | 'asked' | 'failed';

export type Prompt = { kind: 'repeat'; team: Team; countedOn: DeviceKind } | { kind: 'unsaved' };

/** Keep the server's score, replace it with the taps' own, or add the taps after it. */
export type Answer = 'keep' | 'mine' | 'after';

export type Question = {
  id: string;
  kind: 'offer' | 'ask';
  from: 'here' | 'watch';
  taps: SetAsideTaps['events'];
  /** The score that each answer leads to. */
  scores: Record<Answer, Score>;
};

/** Something that the server will not take. It stays on disk until the player retries or discards it. */
export type Parked = {
  what: 'match' | 'taps' | 'server' | 'end' | 'mvp' | 'note';
  /** An error code of the API, or `played_on` for an ending that the score has moved past. */
  code: string;
  taps: SetAsideTaps['events'];
  /** The score with the parked taps, and the parked note, so that neither is discarded unseen. */
  score: Score | null;
  note: string | null;
};

export type MatchView = {
  id: string;
  /** With everything that is still in the outbox applied. */
  match: Match | null;
  /** Why there is no match, once that is known. */
  missing: 'deleted' | 'not_found' | 'offline' | null;
  points: Point[];
  canScore: boolean;
  canUndo: boolean;
  /** Taps that the server has not confirmed. */
  waiting: number;
  /** Whether anything of this match exists on this device alone. */
  unsent: boolean;
  connection: 'online' | 'offline' | 'signedOut';
  questions: Question[];
  parked: Parked[];
  prompt: Prompt | null;
  presence: Presence | null;
};
