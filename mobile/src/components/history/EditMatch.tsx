import type { Match } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack, toast } from '@/components/ui';
import { useEditMatchMutation } from '@/store/history';
import type { ScorerView } from '@/store/scoring';
import { useSyncEngine } from '@/store/scoring-engine';
import { ResultForm } from './ResultForm';
import { editOf, valuesOf, type ResultValues } from './resultValues';

const formText = (match: Match): string =>
  JSON.stringify({ ...valuesOf(match), players: match.players.map(({ userId, name }) => userId ?? name), note: '' });

export function EditMatch({ match, view }: { match: Match; view: ScorerView }): ReactElement {
  const { t } = useTranslation('history');
  const engine = useSyncEngine();
  const [editMatch] = useEditMatchMutation();
  const [opened, setOpened] = useState(match);
  const initial = valuesOf(opened);
  // A newer version that leaves the form's fields alone, such as someone's choice of racket, is no conflict.
  const { version } = formText(match) === formText(opened) ? match : opened;

  const save = async (values: ResultValues): Promise<void> => {
    if (values.note !== initial.note) await view.saveNote(values.note);
    await editMatch({ params: { id: match.id }, body: editOf(version, initial, values) })
      .unwrap()
      .finally(() => engine.noticeChange(match.id));
  };
  const onSaved = (): void => {
    toast(t('summary.saved'));
    goBack();
  };
  return <ResultForm key={opened.version} initial={initial} save={save} onSaved={onSaved} reload={() => setOpened(match)} />;
}
