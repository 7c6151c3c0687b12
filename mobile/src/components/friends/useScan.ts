import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { readCode } from '@/lib/codes';
import { errorText } from '@/lib/errors';
import { haptics } from '@/lib/haptics';
import { isGone, isUnreachable, request, toApiError } from '@/lib/http';
import { serverUrl } from '@/lib/server';
import { topicsChanged } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { useServerConfigQuery } from '@/store/session';

type Scan = { onCode: (text: string) => void; busy: boolean; problem: string | null; retry?: () => void };

const NOTHING_TO_DO = ['request_pending', 'already_friends'];

/** Acts on what the camera reads. It reports one code many times a second, and each is acted on once. */
export function useScan(): Scan {
  const { t } = useTranslation('friends');
  const dispatch = useAppDispatch();
  const publicUrl = useServerConfigQuery().data?.publicUrl;
  const [state, setState] = useState<Omit<Scan, 'onCode'>>({ busy: false, problem: null });
  // The browser's camera keeps calling the first callback that it was given, so this lives in a ref.
  const seen = useRef({ text: '', busy: false, publicUrl });
  useEffect(() => {
    seen.current = { ...seen.current, text: '', publicUrl };
  }, [publicUrl]);

  async function addFriend(code: string): Promise<void> {
    const { id, displayName: name } = await request('GET /friend-codes/:code', { params: { code } });
    const outcome = await request('POST /friends/requests', { body: { code } }).then(
      (sent) => t(`request.${sent.state}`, { name }),
      (error: unknown) => (NOTHING_TO_DO.includes(toApiError(error).code) ? errorText(error) : Promise.reject(error)),
    );
    dispatch(topicsChanged(['friends']));
    toast(outcome);
    router.replace(`/player/${id}`);
  }

  function refuse(problem: string, retry?: () => void): void {
    haptics.warning();
    seen.current.busy = false;
    setState({ busy: false, problem, retry });
  }

  function act(text: string): void {
    Object.assign(seen.current, { text, busy: true });
    const scanned = readCode(text, [serverUrl(), seen.current.publicUrl]);
    if (!scanned) return refuse(t('scan.foreign'));
    haptics.success();
    setState({ busy: true, problem: null });
    if (scanned.kind !== 'add') return router.replace(`/${scanned.kind}/${scanned.code}`);
    addFriend(scanned.code).catch((error: unknown) =>
      refuse(
        isGone(error) ? `${t('code.goneTitle')}. ${t('code.goneMessage')}` : errorText(error),
        isUnreachable(error) ? () => act(text) : undefined,
      ),
    );
  }

  return {
    ...state,
    onCode(text) {
      if (!seen.current.busy && text !== seen.current.text) act(text);
    },
  };
}
