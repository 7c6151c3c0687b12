import type { Venue } from '@padel/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, toastError } from '@/components/ui';
import { useLikeVenueMutation, useUnlikeVenueMutation } from '@/store/venues';

export function FavoriteButton({ venue, plain }: { venue: Venue; plain?: boolean }): ReactElement {
  const { t } = useTranslation('venues');
  const [like] = useLikeVenueMutation();
  const [unlike] = useUnlikeVenueMutation();
  const { id, name, favorite } = venue;
  return (
    <IconButton
      plain={plain}
      icon={favorite ? 'heart' : 'heart-outline'}
      color={plain ? (favorite ? 'green' : 'muted') : undefined}
      label={t('favorite', { name })}
      selected={favorite}
      onPress={() => void (favorite ? unlike : like)({ params: { id } }).unwrap().catch(toastError)}
    />
  );
}
