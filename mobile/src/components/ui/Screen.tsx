import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setPageTitle } from '@/lib/page';
import { useOnline } from '@/store/hooks';
import { colors, radius, shadows, sizes, spacing } from '@/theme';
import { Gradient } from './Gradient';
import { Header, type HeaderProps } from './Header';
import { Inline } from './Layout';
import { Notice } from './Notice';
import { Reveal } from './Reveal';

type Props = HeaderProps & {
  children?: ReactNode;
  /** Replaces the standard header; null leaves it out. `title` then only names the browser's tab. */
  header?: ReactNode;
  /** Draws the header on a coloured banner, above `bannerContent`. */
  banner?: 'green' | 'violet';
  bannerContent?: ReactNode;
  /** The pinned bar: a row, in which buttons take `grow`. */
  footer?: ReactNode;
  /** Drawn over the whole screen, such as `Confetti`. */
  overlay?: ReactNode;
  scroll?: boolean;
  onRefresh?: () => unknown;
  /** Near-black, for the camera and the watch. */
  dark?: boolean;
  /** Uses a wide window's whole width in place of a phone-width column. */
  wide?: boolean;
  /** False for a screen that works offline or says so in its own way. */
  offlineNotice?: boolean;
};

export function Screen(props: Props): ReactElement {
  const {
    children,
    header,
    banner,
    bannerContent,
    footer,
    overlay,
    scroll = true,
    onRefresh,
    dark,
    wide,
    offlineNotice = true,
    ...heading
  } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  const onDark = !!banner || dark;

  useEffect(() => {
    if (focused) setPageTitle(heading.title ?? t('appName'));
  }, [focused, heading.title, t]);

  const refresh = (): void => {
    setRefreshing(true);
    void Promise.resolve(onRefresh?.()).finally(() => setRefreshing(false));
  };

  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const top = { paddingTop: insets.top + spacing.md };
  const bottom = { paddingBottom: insets.bottom + spacing.md };
  const head = header === undefined ? <Header {...heading} onDark={onDark} /> : header;
  const bannerHead = banner && (
    <Gradient name={banner} style={[styles.head, styles.banner, top]}>
      {head}
      {bannerContent}
    </Gradient>
  );
  const content = (
    <Reveal style={[styles.content, !scroll && styles.fill, !footer && bottom]}>
      {offlineNotice && !online && <Notice icon="cloud-offline-outline" text={t('offlineNotice')} />}
      {children}
    </Reveal>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, dark && styles.night]}>
      {focused && <StatusBar style={onDark ? 'light' : 'dark'} />}
      <View role="main" style={[styles.column, wide && styles.wide, sides]}>
        {!banner && <View style={[styles.head, head === null && styles.headless, top]}>{head}</View>}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrolled}
            refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.green} />}
          >
            {bannerHead}
            {content}
          </ScrollView>
        ) : (
          <>
            {bannerHead}
            {content}
          </>
        )}
        {footer && <Inline style={[styles.bar, dark && styles.nightBar, bottom]}>{footer}</Inline>}
        {overlay}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  night: { backgroundColor: colors.night },
  column: { flex: 1, width: '100%', maxWidth: sizes.column },
  wide: { maxWidth: '100%' },
  head: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  headless: { paddingBottom: 0 },
  banner: { marginBottom: spacing.sm, paddingBottom: spacing.lg, borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl },
  scrolled: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  fill: { flex: 1, gap: spacing.md },
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    ...shadows.bar,
  },
  nightBar: { borderColor: colors.nightRaised, backgroundColor: colors.nightRaised },
});
