import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '@/theme';
import { IconButton } from './IconButton';
import { Column, Inline } from './Layout';
import { Text } from './Text';

/** Goes back, or to Home when the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ onPress = goBack, onDark }: { onPress?: () => void; onDark?: boolean }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('back')} onDark={onDark} onPress={onPress} />;
}

export type HeaderProps = { title?: string; subtitle?: string; actions?: ReactNode; back?: boolean; onBack?: () => void };

const LONG_TITLE = 16;

export function Header({ title, subtitle, actions, back = true, onBack, onDark }: HeaderProps & { onDark?: boolean }): ReactElement {
  return (
    <Inline gap="md" style={styles.header}>
      {back && <BackButton onPress={onBack} onDark={onDark} />}
      <Column grow gap="none">
        {!!title && (
          <Text
            variant={title.length > LONG_TITLE ? 'heading' : 'screenTitle'}
            heading={1}
            color={onDark ? 'white' : 'ink'}
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" color={onDark ? 'white' : 'muted'} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions && <Inline>{actions}</Inline>}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touch },
});
