import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingMatch } from '@/components/history/MissingMatch';
import { useShownMatch } from '@/components/history/useShownMatch';
import { PhotoComposer } from '@/components/photo/PhotoComposer';

export default function ResultPhoto(): ReactElement {
  const { t } = useTranslation('health');
  const { id } = useLocalSearchParams<{ id: string }>();
  const shown = useShownMatch(id);
  return shown.match ? <PhotoComposer key={id} match={shown.match} /> : <MissingMatch title={t('photo.title')} shown={shown} />;
}
