import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Row, Rows, Sheet, Spinner, useTask } from '@/components/ui';
import { exportMatches, type ExportType } from '@/store/history-export';

const ICONS = { csv: 'grid-outline', json: 'code-slash-outline' } as const;

export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('history');
  const { run, busy, error } = useTask((type: ExportType) => exportMatches(type).then(onClose));
  return (
    <Sheet visible title={t('export.title')} subtitle={t('export.subtitle')} onClose={onClose}>
      <Rows>
        {(['csv', 'json'] as const).map((type) => (
          <Row
            key={type}
            icon={ICONS[type]}
            label={t(`export.${type}`)}
            detail={t(`export.${type}Detail`)}
            disabled={busy}
            onPress={() => void run(type)}
          />
        ))}
      </Rows>
      {busy && <Spinner />}
      <ErrorNotice error={error} />
    </Sheet>
  );
}
