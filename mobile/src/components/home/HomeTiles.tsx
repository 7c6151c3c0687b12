import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge, IconDisc, Inline, Text, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

const TILES = [
  { name: 'courts', icon: 'location', tone: 'green' },
  { name: 'friends', icon: 'people', tone: 'coral' },
  { name: 'play', icon: 'calendar', tone: 'violet' },
  { name: 'history', icon: 'time', tone: 'gold' },
] as const;

export function HomeTiles({ friendRequests = 0 }: { friendRequests?: number }): ReactElement {
  const { t } = useTranslation('home');
  return (
    <Inline role="navigation">
      {TILES.map(({ name, icon, tone }) => {
        const count = name === 'friends' ? friendRequests : 0;
        return (
          <Touchable
            key={name}
            label={count > 0 ? t('friendRequests', { count }) : t(name)}
            onPress={() => router.push(`/${name}`)}
            style={styles.tile}
          >
            <View>
              <IconDisc square icon={icon} tone={tone} size={54} />
              <CountBadge count={count} />
            </View>
            <Text variant="label" center>
              {t(name)}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'flex-start', alignItems: 'center', gap: spacing.xs },
});
