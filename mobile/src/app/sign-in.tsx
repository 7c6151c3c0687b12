import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { ProfileStep } from '@/components/account/ProfileStep';
import { request } from '@/lib/http';
import { currentLanguage } from '@/lib/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

// A path of this app only: `//host` would lead to another site.
const OWN_PATH = /^\/[\w-]/;

export default function SignIn(): ReactElement {
  const { next } = useLocalSearchParams();
  const user = useAppSelector(selectUser);
  const [{ email, requestId }, setAttempt] = useState({ email: '', requestId: '' });

  const sendCode = async (address: string): Promise<void> => {
    const sent = await request('POST /auth/code', { body: { email: address, language: currentLanguage() } });
    setAttempt({ email: address, requestId: sent.requestId });
  };
  const startOver = (): void => setAttempt({ email, requestId: '' });

  if (user?.username) return <Redirect href={typeof next === 'string' && OWN_PATH.test(next) ? next : '/'} />;
  if (user) return <ProfileStep onLeave={startOver} />;
  if (requestId) return <CodeStep email={email} requestId={requestId} sendCode={sendCode} onBack={startOver} />;
  return <EmailStep email={email} sendCode={sendCode} />;
}
