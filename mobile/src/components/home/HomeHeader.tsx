import { router } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, Inline, Text, Touchable } from '@/components/ui';
import { firstName } from '@/lib/format';
import { onForeground } from '@/lib/network';
import { useMe } from '@/store/session';

function partOfDay(): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date().getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

/** The greeting, the given buttons, and the way to the player's profile. */
export function HomeHeader({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('home');
  const me = useMe();
  const [part, setPart] = useState(partOfDay);
  useEffect(() => onForeground(() => setPart(partOfDay())), []);

  return (
    <Inline>
      <Column grow gap="none">
        <Text variant="overline" numberOfLines={1}>
          {t(`greeting.${part}`)}
        </Text>
        <Text variant="title" heading={1} numberOfLines={1}>
          {firstName(me.displayName)}
        </Text>
      </Column>
      {children}
      <Touchable label={t('profile')} onPress={() => router.push('/profile')}>
        <Avatar name={me.displayName} url={me.avatarUrl} size={48} />
      </Touchable>
    </Inline>
  );
}
