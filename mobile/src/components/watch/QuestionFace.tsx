import type { ReactElement, ReactNode } from 'react';
import { Button, Text, type Action } from '@/components/ui';
import { Face } from './WatchCase';

type Props = { title: string; detail?: string; children?: ReactNode; actions: Action[] };

/** Takes the whole face, since a watch has no room for a sheet. The first action is the main one. */
export function QuestionFace({ title, detail, children, actions }: Props): ReactElement {
  return (
    <Face>
      <Text variant="strong" color="white" heading={1} center aria-live="polite">
        {title}
      </Text>
      {children}
      {!!detail && (
        <Text variant="caption" color="onGreen" center>
          {detail}
        </Text>
      )}
      {actions.map((action, index) => (
        <Button key={action.label} {...action} small variant={index === 0 ? 'lime' : 'glass'} />
      ))}
    </Face>
  );
}
