import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Background } from '@/components/shell/Background';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';

/** Remembers where the player was heading, unless they signed out themselves. */
function ToSignIn(): ReactElement {
  const [next] = useState(useUnstableGlobalHref());
  const left = useAppSelector(({ session }) => session.status === 'left');
  return <Redirect href={{ pathname: '/sign-in', params: left || next === '/' ? {} : { next } }} />;
}

export default function SignedInLayout(): ReactElement {
  const admitted = useAppSelector((state) => !!selectUser(state)?.username);
  if (!admitted) return <ToSignIn />;
  return (
    <>
      <ScreenStack />
      <Background />
    </>
  );
}
