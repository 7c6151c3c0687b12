import type { Attachment } from '@padel/contract';
import type { IconName } from '@/components/ui';

export const attachmentIcons: Record<Attachment['type'], IconName> = {
  friend: 'person-outline',
  session: 'calendar-outline',
  match: 'tennisball-outline',
  tournament: 'trophy-outline',
};

/** The attachment that a link's `type` and `refId` name, if they name one. */
export function attachmentFrom({ type, refId }: { type?: string; refId?: string }): Attachment | null {
  return type && refId && Object.hasOwn(attachmentIcons, type) ? { type: type as Attachment['type'], refId } : null;
}
