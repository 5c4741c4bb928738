/** A hash of a text, in hexadecimal. The device computes it, off the JavaScript thread. */
export type Digest = (text: string) => Promise<string>;

const SUM_LENGTH = 16;
const HEAD_LENGTH = '{"sum":"",'.length + SUM_LENGTH;

async function headFor(digest: Digest, rest: string): Promise<string> {
  return `{"sum":"${(await digest(rest)).slice(0, SUM_LENGTH)}",`;
}

/** Gives a JSON object a first field that is the checksum of all the text after it. */
export async function seal(digest: Digest, json: string): Promise<string> {
  const rest = json.slice(1);
  return (await headFor(digest, rest)) + rest;
}

export async function isIntact(digest: Digest, text: string): Promise<boolean> {
  return text.startsWith(await headFor(digest, text.slice(HEAD_LENGTH).trimEnd()));
}

/** Undefined unless the text is as it was sealed. What the app sealed needs no further check. */
export async function unseal<Value>(
  digest: Digest,
  text: string | undefined,
): Promise<Value | undefined> {
  return text !== undefined && (await isIntact(digest, text)) ? JSON.parse(text) : undefined;
}

export function parseOrUndefined(text: string | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
