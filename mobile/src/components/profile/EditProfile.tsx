import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { accountRule } from '@/components/account/accountRule';
import {
  Button,
  ConfirmSheet,
  CountryPicker,
  ErrorNotice,
  FormField,
  Row,
  Rows,
  Sheet,
  Spinner,
  toast,
  toastError,
  useTask,
} from '@/components/ui';
import { pickProfilePhoto } from '@/lib/profilePhoto';
import { useRemoveAvatarMutation, useSetAvatarMutation } from '@/store/profiles';
import { useMe, useUpdateMeMutation } from '@/store/session';

function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['friends', 'common']);
  const { displayName } = useMe();
  const [updateMe] = useUpdateMeMutation();
  const [asking, setAsking] = useState(false);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { displayName } });
  const save = useTask(async (body: { displayName: string }) => {
    await updateMe({ body }).unwrap();
    onClose();
    toast(t('own.saved'));
  });
  const submit = handleSubmit((values) => save.run(values));

  if (asking) {
    const labels = { title: t('own.discardTitle'), confirmLabel: t('own.discard'), cancelLabel: t('own.keepEditing') };
    return <ConfirmSheet visible danger {...labels} onConfirm={onClose} onClose={() => setAsking(false)} />;
  }
  return (
    <Sheet
      visible
      title={t('own.editName')}
      onClose={formState.isDirty ? () => setAsking(true) : onClose}
      footer={<Button grow label={t('common:save')} loading={save.busy} onPress={submit} />}
    >
      <FormField
        control={control}
        name="displayName"
        rules={accountRule('displayName', t('own.nameInvalid'))}
        label={t('own.name')}
        autoComplete="name"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={save.error} />
    </Sheet>
  );
}

/** Photo, name and country. Each is saved as soon as it is chosen. */
export function EditProfile(): ReactElement {
  const { t } = useTranslation('friends');
  const me = useMe();
  const [updateMe] = useUpdateMeMutation();
  const [setAvatar, uploading] = useSetAvatarMutation();
  const [removeAvatar] = useRemoveAvatarMutation();
  const [naming, setNaming] = useState(false);
  const report = (saving: Promise<unknown>): void => void saving.then((saved) => saved && toast(t('own.saved')), toastError);
  const choosePhoto = (): void => report(pickProfilePhoto().then((image) => (image ? setAvatar({ body: { image } }).unwrap() : null)));

  return (
    <>
      <Rows>
        <Row
          icon="camera-outline"
          label={t(me.avatarUrl ? 'own.changePhoto' : 'own.addPhoto')}
          detail={t('own.photoHint')}
          trailing={uploading.isLoading ? <Spinner small /> : undefined}
          disabled={uploading.isLoading}
          onPress={choosePhoto}
        />
        {!!me.avatarUrl && <Row danger icon="trash-outline" label={t('own.removePhoto')} onPress={() => report(removeAvatar().unwrap())} />}
        <Row icon="person-outline" label={t('own.name')} value={me.displayName} onPress={() => setNaming(true)} />
        <CountryPicker value={me.country} onChange={(country) => report(updateMe({ body: { country } }).unwrap())} />
      </Rows>
      {naming && <NameSheet onClose={() => setNaming(false)} />}
    </>
  );
}
