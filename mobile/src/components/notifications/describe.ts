import type { AppNotification, NotificationPayload } from '@padel/contract';
import { nameOf } from '@/components/friends/names';
import type { IconName } from '@/components/ui';
import { i18n } from '@/lib/i18n';
import type { Tone } from '@/theme';

type Kind = { icon: IconName; tone: Tone; target: (payload: NotificationPayload) => string };

const match: Kind['target'] = ({ matchId }) => `/match/${matchId}`;
const session: Kind['target'] = ({ sessionId }) => `/session/${sessionId}`;

const KINDS: Record<NotificationPayload['kind'], Kind> = {
  finished: { icon: 'trophy', tone: 'green', target: match },
  changed: { icon: 'create', tone: 'gold', target: match },
  deleted: { icon: 'trash', tone: 'coral', target: () => '/history' },
  disputed: { icon: 'alert-circle', tone: 'coral', target: match },
  seat_claimed: { icon: 'person-add', tone: 'green', target: match },
  mvp: { icon: 'star', tone: 'gold', target: match },
  requested: { icon: 'person-add', tone: 'coral', target: ({ userId }) => `/player/${userId}` },
  accepted: { icon: 'people', tone: 'green', target: ({ userId }) => `/player/${userId}` },
  starting: { icon: 'time', tone: 'violet', target: session },
  invited: { icon: 'calendar', tone: 'violet', target: session },
  moved: { icon: 'calendar', tone: 'gold', target: session },
  cancelled: { icon: 'calendar', tone: 'coral', target: session },
  matched: { icon: 'people', tone: 'violet', target: ({ userId }) => `/messages/with/${userId}` },
};

export type Described = Pick<Kind, 'icon' | 'tone'> & { text: string; target: string };

/** A notification in words, with the screen that it is about. */
export function describeNotification({ payload, from }: AppNotification): Described {
  // A server that is newer than the app may know further kinds.
  if (!(payload.kind in KINDS)) return { icon: 'notifications', tone: 'green', text: i18n.t('notifications:unknown'), target: '/' };
  const { icon, tone, target } = KINDS[payload.kind];
  const name = from ? nameOf(from) : i18n.t('notifications:someone');
  return { icon, tone, text: i18n.t(`notifications:kind.${payload.kind}`, { name }), target: target(payload) };
}
