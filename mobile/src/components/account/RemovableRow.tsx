import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet, ErrorNotice, Row, useTask, type IconName } from '@/components/ui';

type Props = {
  icon: IconName;
  name: string;
  detail: string;
  /** The button's text, the question that follows it, and what will happen. */
  wording: { verb: string; question: string; consequence: string };
  remove: () => Promise<unknown>;
};

export function RemovableRow({ icon, name, detail, wording, remove }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const removal = useTask(() => remove().then(() => setAsking(false)));
  const button = (
    <Button small variant="text" color="coral" label={wording.verb} name={`${wording.verb}: ${name}`} onPress={() => setAsking(true)} />
  );
  return (
    <>
      <Row icon={icon} label={name} detail={detail} actions={button} />
      <ConfirmSheet
        danger
        visible={asking}
        title={wording.question}
        message={wording.consequence}
        confirmLabel={wording.verb}
        loading={removal.busy}
        onConfirm={removal.run}
        onClose={() => setAsking(false)}
      >
        <ErrorNotice error={removal.error} />
      </ConfirmSheet>
    </>
  );
}
