import { SplashScreen } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Providers } from '@/components/shell/Providers';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { launch } from '@/store';
import { useAppSelector } from '@/store/hooks';
import { useFontsReady } from '@/theme/useFontsReady';

export { Crash as ErrorBoundary } from '@/components/shell/Crash';

void SplashScreen.preventAutoHideAsync();
void launch();

function ScreensOnceReady(): ReactElement | null {
  const fontsReady = useFontsReady();
  const sessionKnown = useAppSelector(({ session }) => session.status !== 'loading');
  const ready = fontsReady && sessionKnown;
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);
  return ready ? <ScreenStack /> : null;
}

export default function RootLayout(): ReactElement {
  return (
    <Providers>
      <ScreensOnceReady />
    </Providers>
  );
}
