import type { Attachment, MAX_MESSAGE_LENGTH } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Inline, Row, TextField } from '@/components/ui';
import type { Draft } from '@/store/messages-unsent';
import { attachmentIcons } from './attachments';
import { AttachSheet, type Picked } from './AttachSheet';

// Typed by the contract's value, which cannot be imported without its schemas.
const MAX_LENGTH: typeof MAX_MESSAGE_LENGTH = 2000;

export function Composer({ shared, onSend }: { shared: Attachment | null; onSend: (draft: Draft) => void }): ReactElement {
  const { t } = useTranslation('messages');
  const [text, setText] = useState('');
  const [picked, setPicked] = useState<Picked | null>(shared);
  const [picking, setPicking] = useState(false);
  const body = text.trim();
  const tooLong = body.length > MAX_LENGTH;

  const send = (): void => {
    onSend({ body, attachment: picked && { type: picked.type, refId: picked.refId } });
    setText('');
    setPicked(null);
  };
  const pick = (choice: Picked): void => {
    setPicked(choice);
    setPicking(false);
  };

  return (
    <Column grow gap="sm">
      {picked && (
        <Row
          icon={attachmentIcons[picked.type]}
          label={picked.label ?? t(`kind.${picked.type}`)}
          actions={<IconButton plain icon="close" label={t('detach')} onPress={() => setPicked(null)} />}
        />
      )}
      <Inline gap="sm">
        <IconButton icon="add" label={t('attach')} onPress={() => setPicking(true)} />
        <Column grow>
          <TextField
            hideLabel
            multiline
            numberOfLines={2}
            label={t('field')}
            placeholder={t('field')}
            value={text}
            onChangeText={setText}
            error={tooLong ? t('tooLong', { max: MAX_LENGTH }) : undefined}
            style={styles.field}
          />
        </Column>
        <IconButton icon="send" color="green" label={t('send')} disabled={tooLong || !(body || picked)} onPress={send} />
      </Inline>
      {picking && <AttachSheet onPick={pick} onClose={() => setPicking(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 48, maxHeight: 120 } });
