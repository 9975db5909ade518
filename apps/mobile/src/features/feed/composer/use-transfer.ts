import { useEffect, useRef, useState } from 'react';
import type { TransferOptions } from '../../../services/feed';

export type TransferPhase = 'preparing' | 'uploading';

export interface Transfer {
  /** Null while nothing runs. `progress` is 0 to 1. */
  activity: { phase: TransferPhase; progress: number } | null;
  /** The failure of the last transfer. A cancelled one has none. */
  failure: { phase: TransferPhase; error: unknown } | null;
  /** Does nothing while another transfer runs. Never rejects. */
  runTransfer(
    phase: TransferPhase,
    operation: (options: TransferOptions) => Promise<void>,
  ): Promise<void>;
  cancelTransfer(): void;
  clearFailure(): void;
}

/** Runs one cancellable operation at a time, and cancels it when the screen closes. */
export function useTransfer(): Transfer {
  const [activity, setActivity] = useState<Transfer['activity']>(null);
  const [failure, setFailure] = useState<Transfer['failure']>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    activity,
    failure,
    cancelTransfer: () => controllerRef.current?.abort(),
    clearFailure: () => setFailure(null),
    async runTransfer(phase, operation) {
      if (controllerRef.current) return;
      const controller = new AbortController();
      controllerRef.current = controller;
      setFailure(null);
      setActivity({ phase, progress: 0 });
      try {
        await operation({
          signal: controller.signal,
          onProgress: (progress) => setActivity((current) => current && { phase, progress }),
        });
      } catch (error) {
        if (!controller.signal.aborted) setFailure({ phase, error });
      }
      controllerRef.current = null;
      setActivity(null);
    },
  };
}
