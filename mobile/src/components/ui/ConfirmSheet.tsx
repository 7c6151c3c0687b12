import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

type Props = Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'children'> & {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  danger?: boolean;
  loading?: boolean;
};

export function ConfirmSheet({ message, confirmLabel, cancelLabel, onConfirm, danger, loading, children, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button grow variant="secondary" label={cancelLabel ?? t('cancel')} onPress={sheet.onClose} />
      <Button grow variant={danger ? 'danger' : 'primary'} label={confirmLabel} loading={loading} onPress={onConfirm} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {!!message && (
        <Text color="muted" center>
          {message}
        </Text>
      )}
      {children}
    </Sheet>
  );
}
