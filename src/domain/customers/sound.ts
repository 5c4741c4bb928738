import { INDIAN_LETTERS, placeInScript } from '../values/searchKey';

/** How a word of a name sounds, roughly enough that Sita, Seetha and सीता are the same. */
export interface Sound {
  full: string;
  consonants: string;
  /** Urdu leaves most vowels unwritten. */
  lacksVowels: boolean;
}

// Transliteration libraries carry every script, Chinese included: 190 KB or more, and a pause when
// first loaded. Sounds need only these two rough tables.

/** By place in an Indian script, sixteen places to a line. A dash has no sound of its own. */
const INDIAN_SOUNDS = [
  '- n n - a a a i i u u ri li e e e',
  'ai o o o au k k g g n ch ch j j n t',
  't d d n t t d d n n p p b b m y',
  'r r l l l v s s s h - - - - a i',
  'i u u ri ri e e e ai o o o au - - -',
].flatMap((line) => line.replace(/-/g, '').split(' '));

/** Each entry is a sound, then the Urdu letters that make it. */
const URDU_SOUNDS = new Map(
  'bب pپف tتٹط sثسشصچ jجذزژضظ hحہ kخقک dدڈ rرڑ gغگ lل mم nن vو yی'
    .split(' ')
    .flatMap(([sound = '', ...letters]) => letters.map((letter) => [letter, sound] as const)),
);
const URDU_LETTERS = /[\u0600-\u06ff]/g;

/** In order. Short a and e go, since Indian scripts leave them unwritten or spell them either way. */
const SAME_SOUNDS: [RegExp, string][] = [
  [/ch/g, 's'],
  [/x/g, 'ks'],
  [/[cq]/g, 'k'],
  [/f/g, 'p'],
  [/z/g, 'j'],
  [/[bw]/g, 'v'],
  [/ee|y/g, 'i'],
  [/o/g, 'u'],
  [/(?!^)[ae]/g, ''],
  [/ngh/g, 'n'],
  [/([^aeiu])h+|h+$/g, '$1'],
  [/(.)\1+/g, '$1'],
];

/** The sound of one word of `searchWords`. */
export function soundOf(word: string): Sound {
  const latin = word
    .replace(INDIAN_LETTERS, (letter) => INDIAN_SOUNDS[placeInScript(letter)] ?? '')
    .replace(URDU_LETTERS, (letter) => URDU_SOUNDS.get(letter) ?? '');
  const full = SAME_SOUNDS.reduce((text, [spelt, sound]) => text.replace(spelt, sound), latin);
  return {
    full,
    consonants: full.replace(/[aeiuvh]/g, '').replace(/(.)\1+/g, '$1'),
    lacksVowels: word.search(URDU_LETTERS) !== -1,
  };
}

export function soundAlike(one: Sound, other: Sound): boolean {
  const form = one.lacksVowels || other.lacksVowels ? 'consonants' : 'full';
  return one[form] === other[form] && one[form] !== '';
}
