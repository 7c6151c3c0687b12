import type { ReactElement } from 'react';
import { Tag } from '@/components/ui';
import { formatChange } from '@/lib/format';

export function ChangeTag({ change }: { change: number }): ReactElement {
  return <Tag label={formatChange(change)} tone={change > 0 ? 'green' : change < 0 ? 'coral' : 'neutral'} />;
}
