import type { WatchAccount } from '@padel/contract';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner, Text } from '@/components/ui';
import { errorText } from '@/lib/errors';
import { startPairing, type PairingState } from '@/store/watch-device';
import { Face } from './WatchCase';

export function PairingFace({ onPaired }: { onPaired: (account: WatchAccount) => void }): ReactElement {
  const { t } = useTranslation('watch');
  const [{ code, error }, show] = useState<PairingState>({});
  const begin = useEffectEvent(() => startPairing(t('deviceName'), show, onPaired));
  useEffect(() => begin(), []);

  return (
    <Face>
      <Text variant="overline" color="onGreen" heading={1} center>
        {t('pairing.title')}
      </Text>
      {code ? (
        <Text variant="display" color="lime" center tabular selectable testID="pairing-code">
          {code.slice(0, 4)} {code.slice(4)}
        </Text>
      ) : (
        <Spinner color="lime" />
      )}
      <Text variant="caption" color="white" center role="status">
        {error ? errorText(error) : t('pairing.hint')}
      </Text>
    </Face>
  );
}
