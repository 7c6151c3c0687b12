import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui';

/** The contract's limit, repeated because importing its value would load the schemas. */
const MAX_NOTE_LENGTH: typeof import('@padel/contract').MAX_NOTE_LENGTH = 5000;

export function NoteField({ value, onChange }: { value: string; onChange: (note: string) => void }): ReactElement {
  const { t } = useTranslation('history');
  return (
    <TextField
      multiline
      hideLabel
      label={t('summary.note')}
      placeholder={t('summary.noteHint')}
      maxLength={MAX_NOTE_LENGTH}
      value={value}
      onChangeText={onChange}
    />
  );
}
