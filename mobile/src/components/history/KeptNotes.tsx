import type { KeptNote } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconButton, Inline, Row, Rows, Sheet, Text, toastError } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { useKeptNotesQuery, useRemoveKeptNoteMutation } from '@/store/history';

function NoteCard({ matchId, note, playedAt }: KeptNote): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const date = useDates().date(playedAt);
  const [asking, setAsking] = useState(false);
  const [remove, { isLoading }] = useRemoveKeptNoteMutation();
  return (
    <Card>
      <Inline spread>
        <Text variant="overline">{date}</Text>
        <IconButton plain icon="trash-outline" color="coral" label={t('kept.remove', { date })} onPress={() => setAsking(true)} />
      </Inline>
      <Text selectable>{note}</Text>
      {asking && (
        <Inline>
          <Button grow small variant="secondary" label={t('common:cancel')} onPress={() => setAsking(false)} />
          <Button
            grow
            small
            variant="danger"
            label={t('common:remove')}
            loading={isLoading}
            onPress={() => void remove({ params: { matchId } }).unwrap().catch(toastError)}
          />
        </Inline>
      )}
    </Card>
  );
}

/** A note stays its writer's when someone else deletes the match. */
export function KeptNotes(): ReactElement | null {
  const { t } = useTranslation('history');
  const notes = useKeptNotesQuery().data?.items ?? [];
  const [open, setOpen] = useState(false);
  if (notes.length === 0) return null;
  return (
    <>
      <Rows>
        <Row icon="document-text-outline" label={t('kept.title')} value={String(notes.length)} onPress={() => setOpen(true)} />
      </Rows>
      <Sheet visible={open} title={t('kept.title')} onClose={() => setOpen(false)}>
        {notes.map((note) => (
          <NoteCard key={note.matchId} {...note} />
        ))}
      </Sheet>
    </>
  );
}
