import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Card, EmptyState, Notice, Spinner, Text } from '@/components/ui';
import { onForeground } from '@/lib/network';
import { openScanner, type ScannerAccess } from '@/lib/scanner';
import { colors, radius } from '@/theme';
import { useScan } from './useScan';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

export function Scanner(): ReactElement {
  const { t } = useTranslation(['friends', 'common']);
  const [access, setAccess] = useState<ScannerAccess | null>(null);
  const { onCode, busy, problem, retry } = useScan();
  const ask = (): void => void openScanner({ ask: true }).then(setAccess);
  useEffect(ask, []);
  useEffect(() => (access === 'denied' ? onForeground(() => void openScanner({ ask: false }).then(setAccess)) : undefined), [access]);

  if (access === null) return <Spinner />;
  if (access !== 'granted') {
    const inSettings = access === 'denied' && Platform.OS !== 'web';
    const action = inSettings
      ? { label: t('scan.settings'), onPress: () => void Linking.openSettings() }
      : { label: t('common:retry'), onPress: ask };
    return (
      <Card>
        <EmptyState
          icon="camera-outline"
          tone="gold"
          title={t(`scan.${access}Title`)}
          message={t(`scan.${access}Message`)}
          action={action}
        />
      </Card>
    );
  }
  return (
    <>
      <View accessible role="img" aria-label={t('scan.camera')} style={styles.finder}>
        <CameraView
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onCode(data)}
          onMountError={() => setAccess('unavailable')}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.frame}>{busy && <Spinner color="lime" />}</View>
      </View>
      {problem ? (
        <Notice tone="coral" text={problem} action={retry && { label: t('common:retry'), onPress: retry }} />
      ) : (
        <Text color="muted" center>
          {t('scan.hint')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  finder: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.night,
  },
  frame: { width: '70%', height: '70%', justifyContent: 'center', borderWidth: 3, borderRadius: radius.lg, borderColor: colors.lime },
});
