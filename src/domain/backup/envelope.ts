import { RECORD_NOUNS } from '../shop/lookup';
import { Refusal } from '../shop/refusal';
import { COLLECTIONS, type Collection } from '../shop/shop';
import { FORMAT, formatHas, isKnownFormat } from '../upgrades/upgrades';

/** A file with the outline of a backup, whose records have yet to be checked. */
export type Envelope = Record<Collection, unknown[]> & {
  schemaVersion: number;
  settings: unknown;
  exportedAt: unknown;
};

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new Refusal('This file is empty');
  try {
    return JSON.parse(text.replace(/^\ufeff/, ''));
  } catch {
    throw new Refusal(
      'This file is not a backup, or it was cut short: it is not readable UTF-8 JSON',
    );
  }
}

export function openEnvelope(text: string): Envelope {
  const file: Record<string, unknown> = Object(parseJson(text));
  const { schemaVersion } = file;
  if (schemaVersion == null) {
    throw new Refusal('This file is not a backup of this app: it has no schemaVersion');
  }
  if (typeof schemaVersion === 'number' && schemaVersion > FORMAT) {
    throw new Refusal('This backup comes from a newer version of the app. Update the app first');
  }
  if (!isKnownFormat(schemaVersion)) {
    throw new Refusal(`This file's schemaVersion must be a number from 1 to ${FORMAT}`);
  }
  if (file.settings == null) throw new Refusal('This backup has no settings');
  for (const collection of COLLECTIONS) {
    if (!formatHas(schemaVersion, collection)) file[collection] = [];
    if (!Array.isArray(file[collection])) {
      throw new Refusal(`This backup has no ${RECORD_NOUNS[collection]} list ("${collection}")`);
    }
  }
  return file as Envelope;
}
