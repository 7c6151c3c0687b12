import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reachOf } from '@/lib/reach';
import { shareLink } from '@/lib/share';
import { Button, type Action } from './Button';
import { Notice } from './Notice';
import { QrCode } from './QrCode';
import { Sheet, type SheetProps } from './Sheet';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { toast, toastError } from './Toast';

type Props = Omit<SheetProps, 'footer' | 'scroll'> & {
  /** Left out while the link is being made. */
  url?: string;
  /** Why there is no link. */
  error?: string;
  /** Sent along with the link. */
  message?: string;
  /** The main button, beside "Share link". */
  action?: Action;
};

export function ShareLinkSheet({ url, error, message, action, children, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const reach = url && reachOf(url);
  const share = (): void => {
    if (url) shareLink(url, message).then((outcome) => outcome === 'copied' && toast(t('link.copied')), toastError);
  };
  const footer = (
    <>
      <Button
        grow
        variant={action ? 'secondary' : 'primary'}
        icon="share-outline"
        label={t('link.share')}
        disabled={!url}
        onPress={share}
      />
      {action && <Button grow {...action} />}
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {url ? (
        <>
          <QrCode value={url} label={t('link.qrCode')} />
          <Text variant="caption" center selectable testID="share-url">
            {url}
          </Text>
        </>
      ) : error ? (
        <Notice tone="coral" text={error} />
      ) : (
        <Spinner />
      )}
      {(reach === 'machine' || reach === 'network') && <Notice text={t(`link.${reach}`)} />}
      {children}
    </Sheet>
  );
}
