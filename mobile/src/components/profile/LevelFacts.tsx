import type { PublicUser } from '@padel/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FigureTile, Inline } from '@/components/ui';
import { formatLevel } from '@/lib/format';

export function LevelFacts({ user, children }: { user: Pick<PublicUser, 'level' | 'levelMatches'>; children?: ReactNode }): ReactElement {
  const { t } = useTranslation('friends');
  return (
    <Card>
      <Inline>
        <FigureTile figure={formatLevel(user.level)} caption={t('profile.level')} />
        <FigureTile tone="gold" figure={user.levelMatches} caption={t('profile.rated', { count: user.levelMatches })} />
      </Inline>
      {children}
    </Card>
  );
}
