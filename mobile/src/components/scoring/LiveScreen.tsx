import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { QueryView, Screen } from '@/components/ui';
import { isGone } from '@/lib/http';
import type { Followed } from '@/store/scoring-live';

type Props<Data> = { live: Followed<Data>; missing: ReactNode; back: boolean; children: (match: Data) => ReactNode };

/** Dark and as wide as the window once there is a score; until then an ordinary screen that says why there is none. */
export function LiveScreen<Data>({ live, missing, back, children }: Props<Data>): ReactElement {
  const { t } = useTranslation('scoring');
  const { width, height } = useWindowDimensions();
  const showing = !!live.data && !isGone(live.error);
  const bare = showing && !back && width > height;
  return (
    <Screen title={t('viewer.title')} header={bare ? null : undefined} back={back} dark={showing} wide={showing} offlineNotice={false}>
      <QueryView query={live} missing={missing}>
        {children}
      </QueryView>
    </Screen>
  );
}
