import { useState } from 'react';

import type { OnProgress } from '@/domain/shop/progress';
import { Refusal } from '@/domain/shop/refusal';

import { messageOf } from './notify';
import { useStores } from './useStores';

export interface Progress {
  title: string;
  percent: number;
}

export interface TaskWords {
  title: string;
  /** For a failure that does not explain itself. */
  failure: string;
}

export interface LongTask {
  busy: boolean;
  progress: Progress | undefined;
  failure: string | undefined;
  run: (words: TaskWords, task: (onProgress: OnProgress) => Promise<void>) => void;
}

/**
 * Runs work on the whole shop, and pauses it at each percent so that the screen can draw. A caller
 * with no room to show `failure` passes `onFailure`.
 */
export function useLongTask(onFailure?: (message: string) => void): LongTask {
  const { log } = useStores();
  const [busy, setBusy] = useState(false);
  const [progress, setProgress] = useState<Progress>();
  const [failure, setFailure] = useState<string>();

  function run(
    { title, failure: words }: TaskWords,
    task: (onProgress: OnProgress) => Promise<void>,
  ): void {
    if (busy) return;
    let shown = -1;
    const onProgress: OnProgress = async (done) => {
      const percent = Math.floor(done * 100);
      if (percent === shown) return;
      shown = percent;
      setProgress({ title, percent });
      await new Promise((resolve) => setTimeout(resolve));
    };
    setBusy(true);
    setFailure(undefined);
    void task(onProgress)
      .catch((error: unknown) => {
        if (!(error instanceof Refusal)) log.record(words, error);
        (onFailure ?? setFailure)(messageOf(error, words));
      })
      .finally(() => {
        setBusy(false);
        setProgress(undefined);
      });
  }

  return { busy, progress, failure, run };
}
