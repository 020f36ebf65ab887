import { decodeSignInQr } from '@klarzeit/common';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { SignInError } from '../services/signInRequest';
import { useServices } from './useServices';

export function useSignIn() {
  const services = useServices();
  const [isPending, setPending] = useState(false);
  const [error, setError] = useState<SignInError | null>(null);
  const [isOnline, setOnline] = useState(true);
  // Refs, since the scanner reports a code many times before the next render.
  const isRunning = useRef(false);
  const scannedContents = useRef(new Set<string>());

  useEffect(() => services.device.network.subscribe(setOnline), [services]);

  const signIn = useCallback(
    async (code: string) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setPending(true);
      setError(null);
      setError(await services.signIn(code));
      setPending(false);
      isRunning.current = false;
    },
    [services],
  );

  /** Tries each QR code once until `clearError`, since every attempt counts toward the limit. */
  const handleScan = useCallback(
    (content: string) => {
      if (isRunning.current || scannedContents.current.has(content)) return;
      scannedContents.current.add(content);
      const code = decodeSignInQr(content);
      if (code === null) setError({ code: 'foreign_qr' });
      else void signIn(code);
    },
    [signIn],
  );

  const clearError = useCallback(() => {
    scannedContents.current.clear();
    setError(null);
  }, []);

  return { signIn, handleScan, clearError, error, isPending, isOffline: !isOnline };
}
