import type { ReactElement } from 'react';
import { PairedWatch } from '@/components/watch/PairedWatch';
import { PairingFace } from '@/components/watch/PairingFace';
import { WatchCase } from '@/components/watch/WatchCase';
import { toastError } from '@/components/ui';
import { useWatchAccount } from '@/store/watch-device';

export default function Watch(): ReactElement {
  const { account, keep } = useWatchAccount();
  return (
    <WatchCase>
      {account === null && <PairingFace onPaired={(paired) => void keep(paired).catch(toastError)} />}
      {account && <PairedWatch key={account.token} account={account} onUnpaired={() => keep(null)} />}
    </WatchCase>
  );
}
