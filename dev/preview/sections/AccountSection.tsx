import { type ReactNode, useState } from 'react';

import { useStore } from 'zustand';

import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/logins';

export function AccountSection(): ReactNode {
  const { sessionManager } = window.cartside;
  const isSignedOut = useStore(
    sessionManager.store,
    ({ status }) => status === 'signed_out'
  );
  const [failureCode, setFailureCode] = useState<string | null>(null);

  async function signIn(email: string): Promise<void> {
    const result = await sessionManager.signIn(email, TEST_PASSWORD);
    setFailureCode(result.ok ? null : result.code);
  }

  if (!isSignedOut) return <p>Sign out in Settings to switch accounts.</p>;
  return (
    <>
      {TEST_LOGINS.map(({ email, label }) => (
        <button
          key={email}
          title={email}
          onClick={() => signIn(email)}
        >
          {label}
        </button>
      ))}
      {failureCode && <p role="alert">Sign-in failed: {failureCode}</p>}
    </>
  );
}
