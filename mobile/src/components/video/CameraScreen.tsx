import type { Match } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, useWindowDimensions } from 'react-native';
import { SyncSheets } from '@/components/sync/SyncSheets';
import { ConfirmSheet, goBack, IconButton, Notice, Screen, Segmented, Spinner, type Action } from '@/components/ui';
import type { CameraProblem } from '@/lib/camera';
import type { ScorerView } from '@/store/scoring';
import { useStreamSettings } from '@/store/video';
import { RecordMode } from './RecordMode';
import { SettingsSheet } from './SettingsSheet';
import { StreamMode } from './StreamMode';

const MODES = ['stream', 'record'] as const;
type Mode = (typeof MODES)[number];

export function CameraScreen({ scorer, match, firstMode }: { scorer: ScorerView; match: Match; firstMode: Mode }): ReactElement {
  const { t } = useTranslation('video');
  const { width, height } = useWindowDimensions();
  const control = useStreamSettings();
  const [mode, setMode] = useState(firstMode);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  const [attempt, setAttempt] = useState(0);
  const [sheet, setSheet] = useState<'settings' | 'leave' | null>(null);
  const close = (): void => setSheet(null);

  const reopen = (): void => {
    setProblem(null);
    setAttempt(attempt + 1);
  };
  const change: typeof control.change = (part) => {
    control.change(part);
    if (problem) reopen();
  };
  const choose = (next: Mode): void => {
    setMode(next);
    reopen();
  };
  const askAgain = (): void => {
    if (problem === 'cameraDenied' && Platform.OS !== 'web') void Linking.openSettings();
    reopen();
  };
  const remedy: Action = problem?.startsWith('microphone')
    ? { label: t('withoutSound'), onPress: () => change({ audio: false }) }
    : { label: t('retry'), onPress: askAgain };

  const options = MODES.map((value) => ({ value, label: t(`${value}.title`) }));
  const Chosen = mode === 'stream' ? StreamMode : RecordMode;
  return (
    <Screen
      title={t(`${mode}.title`)}
      dark
      wide={width > height}
      scroll={false}
      offlineNotice={false}
      onBack={busy ? () => setSheet('leave') : undefined}
      actions={<IconButton onDark icon="options-outline" label={t('settings.title')} onPress={() => setSheet('settings')} />}
    >
      {control.loading ? (
        <Spinner />
      ) : (
        <Chosen
          key={attempt}
          scorer={scorer}
          match={match}
          settings={control.settings}
          switcher={!busy && <Segmented label={t('mode')} options={options} value={mode} onChange={choose} />}
          problem={problem && <Notice tone="coral" text={t(`problem.${problem}`)} action={remedy} />}
          onProblem={setProblem}
          busy={busy}
          onBusy={setBusy}
        />
      )}
      {sheet === 'settings' && <SettingsSheet {...control} change={change} busy={busy} onClose={close} />}
      {sheet === 'leave' && (
        <ConfirmSheet visible title={t(`${mode}.leave`)} confirmLabel={t(`${mode}.stop`)} onConfirm={() => goBack()} onClose={close} />
      )}
      <SyncSheets matchId={match.id} />
    </Screen>
  );
}
