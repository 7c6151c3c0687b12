import { TEAMS } from '@padel/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Labelled, Row, Rows, Sheet, SwitchRow } from '@/components/ui';
import { hasKeys } from '@/lib/keys';
import { speak } from '@/lib/speech';
import { callScore } from './call';
import { teamInWords, type Scored } from './format';
import type { HandsFree } from './useHandsFree';

type Props = { match: Scored; choices: HandsFree; onChange: (choices: HandsFree) => void; onClose: () => void };

export function HandsFreeSheet({ match, choices, onChange, onClose }: Props): ReactElement {
  const { t, i18n } = useTranslation('scoring');
  const setAloud = (aloud: boolean): void => {
    onChange({ ...choices, aloud });
    // It lets the player set the volume, and browsers speak only after a tap has asked them to.
    if (aloud) speak(callScore(match, t), i18n.language);
  };
  return (
    <Sheet visible title={t('scorer.options')} onClose={onClose}>
      <Rows>
        <SwitchRow
          icon="volume-high-outline"
          label={t('handsFree.speak')}
          detail={t('handsFree.speakHint')}
          value={choices.aloud}
          onChange={setAloud}
        />
        <SwitchRow
          icon="phone-landscape-outline"
          label={t('handsFree.big')}
          detail={t('handsFree.bigHint')}
          value={choices.big}
          onChange={(big) => onChange({ ...choices, big })}
        />
      </Rows>
      {hasKeys && (
        <Labelled label={t('handsFree.keys')} hint={t('handsFree.clicker')}>
          <Rows>
            {TEAMS.map((team) => (
              <Row key={team} label={t('pointFor', { team: teamInWords(match, team, t) })} value={t(`handsFree.teamKeys.${team}`)} />
            ))}
            <Row label={t('scorer.undo')} value={t('handsFree.undoKeys')} />
          </Rows>
        </Labelled>
      )}
    </Sheet>
  );
}
