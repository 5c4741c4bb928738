import { SaveFailure } from './errors';
import type { DeviceNotes } from './notes';

const NOTE = 'problems';
const MOST_ENTRIES = 50;

export interface Problem {
  at: string;
  what: string;
  cause?: string;
  times: number;
}

/** What went wrong without stopping the app. `what` is a fixed sentence, never a record's text. */
export interface ProblemLog {
  record: (what: string, error?: unknown) => void;
  /** For work that is tried again later and whose failure loses no record. True if it worked. */
  attempt: (what: string, work: () => unknown) => Promise<boolean>;
  /** Newest first. */
  read: () => Promise<Problem[]>;
  /** Until the shop is open, entries stay in memory, since a recovery must write nothing. */
  startStoring: () => void;
}

/** An error's message can quote a record, so only its kind is kept. */
function causeOf(error: unknown): string | undefined {
  if (error instanceof SaveFailure) return causeOf(error.cause);
  if (error === undefined) return undefined;
  const { name, code, message }: Record<string, unknown> = Object(error);
  if (/is full|quota|no space|enough space/i.test(`${name} ${message}`)) return 'Storage is full';
  return [code, name].find(
    (word): word is string => typeof word === 'string' && /^[A-Za-z_]{1,60}$/.test(word),
  );
}

/** A problem that repeats is counted, so that it cannot push the others out. */
function withProblem(problems: readonly Problem[], added: Problem): Problem[] {
  const same = problems.find(({ what, cause }) => what === added.what && cause === added.cause);
  const counted = { ...added, times: added.times + (same?.times ?? 0) };
  return [counted, ...problems.filter((problem) => problem !== same)].slice(0, MOST_ENTRIES);
}

export function createProblemLog(notes: DeviceNotes, now: () => Date): ProblemLog {
  let ofThisRun: Problem[] = [];
  let earlier: Promise<Problem[]> | undefined;
  let isStoring = false;
  let writing = Promise.resolve();

  async function read(): Promise<Problem[]> {
    earlier ??= notes.read<Problem[]>(NOTE).then(
      (stored) => stored ?? [],
      () => [],
    );
    const before = await earlier;
    return ofThisRun.reduceRight(withProblem, before);
  }

  function store(): void {
    if (!isStoring || ofThisRun.length === 0) return;
    // A log that cannot be written has nowhere to say so. The next entry tries again.
    writing = writing.then(async () => notes.write(NOTE, await read())).catch(() => undefined);
  }

  function record(what: string, error?: unknown): void {
    const at = now().toISOString();
    ofThisRun = withProblem(ofThisRun, { at, what, cause: causeOf(error), times: 1 });
    store();
  }

  return {
    record,
    attempt: async (what, work) => {
      try {
        await work();
        return true;
      } catch (error) {
        record(what, error);
        return false;
      }
    },
    read,
    startStoring: () => {
      if (isStoring) return;
      isStoring = true;
      store();
    },
  };
}
