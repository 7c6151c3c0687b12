import type { Parked } from '@padel/sync';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { scoreLine } from '@/components/scoring/format';
import { Button, Card, Column, Inline, Text, toastError } from '@/components/ui';
import { errorText } from '@/lib/errors';
import { useSyncEngine } from '@/store/scoring-engine';

const OWN_REASONS = ['match_closed', 'match_deleted', 'not_found', 'played_on'] as const;

export function ParkedCard({ matchId, parked }: { matchId: string; parked: Parked }): ReactElement {
  const { t } = useTranslation('sync');
  const { retry, discard } = useSyncEngine().scorer(matchId);
  const [step, setStep] = useState<'idle' | 'retrying' | 'confirming'>('idle');
  const { what, code, taps, score, note } = parked;
  const reason = OWN_REASONS.find((own) => own === code);

  const tryAgain = (): void => {
    setStep('retrying');
    void retry(what).then(() => setStep('idle'));
  };

  return (
    <Card>
      <Column gap="xs">
        <Text variant="strong">
          {what === 'taps' || (code === 'match_deleted' && taps.length > 0)
            ? t('parked.taps', { count: taps.length })
            : t(`parked.${what}`)}
        </Text>
        <Text variant="caption">{reason ? t(`reason.${reason}`) : errorText({ code, message: t('reason.other') })}</Text>
        {score && <Text>{t('parked.score', { score: scoreLine(score) })}</Text>}
        {!!note && <Text selectable>{note}</Text>}
      </Column>
      {step === 'confirming' ? (
        <Inline>
          <Button small grow variant="secondary" label={t('parked.keep')} onPress={() => setStep('idle')} />
          <Button small grow variant="danger" label={t('parked.forGood')} onPress={() => void discard(what).catch(toastError)} />
        </Inline>
      ) : (
        <Inline>
          <Button small grow variant="danger" label={t('parked.discard')} onPress={() => setStep('confirming')} />
          {code !== 'match_deleted' && (
            <Button
              small
              grow
              variant="secondary"
              label={t(code === 'played_on' ? 'parked.endAnyway' : 'retry')}
              loading={step === 'retrying'}
              onPress={tryAgain}
            />
          )}
        </Inline>
      )}
    </Card>
  );
}
