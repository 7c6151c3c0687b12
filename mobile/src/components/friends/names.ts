import type { Friend, PublicUser } from '@padel/contract';
import { i18n } from '@/lib/i18n';

const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export function nameOf({ displayName, deleted }: Pick<PublicUser, 'displayName' | 'deleted'>): string {
  return deleted ? i18n.t('common:deletedPlayer') : displayName;
}

export function handleOf({ username }: Pick<PublicUser, 'username'>): string {
  return username ? `@${username}` : '';
}

/** Narrows a list that is already on the device, so it works offline. */
export function friendsNamed(friends: readonly Friend[], typed: string): Friend[] {
  const words = fold(typed).split(/[\s@]+/);
  return friends.filter((friend) => {
    const names = fold(`${friend.displayName} ${friend.username}`);
    return words.every((word) => names.includes(word));
  });
}
