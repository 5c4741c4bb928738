import { ROOT_KEY } from './keys';
import { readWhatCanBe, type KeyValueStore, type StoragePlace } from './keyValueStore';
import type { ProblemLog } from './problemLog';
import { keysListedIn, type Root } from './root';
import { isIntact } from './seal';

/** One failure may be a passing one. */
const FAILURES_TO_REPORT = 2;

interface Commit {
  root: Root;
  text: string;
}

/** A second store that trails the first by a moment, with the same pages and root. */
export interface SafetyCopy {
  /** Starts to catch up with this commit and to check the older pages, and returns at once. */
  follow: (commit: Commit) => void;
  /** Drops everything that this commit does not list, even if the copy then cannot catch up. */
  keepOnly: (commit: Commit) => Promise<void>;
}

interface Watchers {
  log: ProblemLog;
  onHealth: (isFailing: boolean) => void;
  /** A page of the main store turned out to be damaged when it was to be copied. */
  onDamagedPage: (key: string) => void;
}

export function createSafetyCopy(
  { store, digest }: StoragePlace,
  copy: KeyValueStore,
  { log, onHealth, onDamagedPage }: Watchers,
): SafetyCopy {
  let latest: Commit | undefined;
  let work = Promise.resolve();
  let failures = 0;
  /** The pages that this run has written to the copy, or found whole in it. */
  const checked = new Set<string>();

  async function wholeTextIn(source: KeyValueStore, key: string): Promise<string | undefined> {
    const [text] = await readWhatCanBe(source, [key]);
    return text !== undefined && (await isIntact(digest, text)) ? text : undefined;
  }

  /** False if a newer commit has replaced the page, in which case its own turn follows. */
  async function copyPage(commit: Commit, key: string): Promise<boolean> {
    const text = await wholeTextIn(store, key);
    if (text === undefined) {
      if (commit !== latest) return false;
      onDamagedPage(key);
      throw new Error('The page to copy is damaged');
    }
    await copy.write(key, text);
    checked.add(key);
    return true;
  }

  async function removeAllBut(keys: readonly string[]): Promise<void> {
    const wanted = new Set([ROOT_KEY, ...keys]);
    await copy.remove((await copy.keys()).filter((key) => !wanted.has(key)));
  }

  async function mirror(commit: Commit): Promise<void> {
    const keys = keysListedIn(commit.root);
    const present = new Set(await copy.keys());
    for (const key of keys) if (!present.has(key) && !(await copyPage(commit, key))) return;
    await copy.write(ROOT_KEY, commit.text);
    await removeAllBut(keys);

    for (const key of keys) {
      if (commit !== latest) return;
      if (checked.has(key)) continue;
      if (await wholeTextIn(copy, key)) checked.add(key);
      else if (await copyPage(commit, key)) log.record('Mended a page of the safety copy');
    }
  }

  async function report(step: () => Promise<void>): Promise<void> {
    failures = (await log.attempt('Could not update the safety copy', step)) ? 0 : failures + 1;
    onHealth(failures >= FAILURES_TO_REPORT);
  }

  return {
    follow: (commit) => {
      latest = commit;
      work = work.then(() => (commit === latest ? report(() => mirror(commit)) : undefined));
    },
    keepOnly: (commit) => {
      latest = commit;
      work = work.then(() =>
        report(async () => {
          // The root goes first, so that a kill leaves no root with pages missing.
          await copy.remove([ROOT_KEY]);
          await removeAllBut(keysListedIn(commit.root));
          await mirror(commit);
        }),
      );
      return work;
    },
  };
}
