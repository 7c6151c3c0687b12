import { topicsChanged } from '@/store/api';
import { useAppDispatch, useSocketEvent } from '@/store/hooks';

export function MessageRunner(): null {
  const dispatch = useAppDispatch();
  useSocketEvent('message:new', () => dispatch(topicsChanged(['messages'])));
  return null;
}
