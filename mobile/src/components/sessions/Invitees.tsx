import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerPicker } from '@/components/friends/PlayerPicker';
import { Avatar, IconButton, Labelled, Row, Rows } from '@/components/ui';

export type Invitee = { id: string; displayName: string; avatarUrl?: string | null };

export function Invitees({ value, onChange }: { value: Invitee[]; onChange: (invitees: Invitee[]) => void }): ReactElement {
  const { t } = useTranslation('sessions');
  const [picking, setPicking] = useState(false);
  return (
    <Labelled label={t('form.invitees')}>
      <Rows>
        {value.map(({ id, displayName: name, avatarUrl }) => (
          <Row
            key={id}
            label={name}
            leading={<Avatar name={name} url={avatarUrl} />}
            actions={
              <IconButton
                icon="close"
                label={t('form.uninvite', { name })}
                onPress={() => onChange(value.filter((other) => other.id !== id))}
              />
            }
          />
        ))}
        <Row icon="person-add-outline" label={t('form.invite')} onPress={() => setPicking(true)} />
      </Rows>
      <PlayerPicker
        visible={picking}
        title={t('form.invite')}
        guests={false}
        offerMe={false}
        taken={value.map(({ id }) => id)}
        onPick={({ userId, name, avatarUrl }) => userId && onChange([...value, { id: userId, displayName: name, avatarUrl }])}
        onClose={() => setPicking(false)}
      />
    </Labelled>
  );
}
