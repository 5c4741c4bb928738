import { plainDigits } from './text';

/** A phone as it is stored: digits with an optional +. */
export function cleanPhone(typed: string): string {
  return plainDigits(typed).replace(/[\s().\-\u2010-\u2015]/g, '');
}

/** What two ways of writing one number share: no +, Indian country code or leading zero. */
export function phoneKey(phone: string): string {
  return phone.replace(/^(?:\+|00?)?91(?=0?\d{10}$)/, '').replace(/^\+?0*/, '');
}

export function looksLikePhone(text: string): boolean {
  return /^[+\d\s()\-\u2010-\u2015]+$/.test(text) && /\d/.test(text);
}

/** Tests phone keys against any part of a number, typed with or without its prefix. */
export function phoneMatcher(typed: string): (key: string) => boolean {
  const phone = cleanPhone(typed);
  const digits = phone.replace(/\+/g, '');
  // A bare 91 is a country code only when enough follows: most often it is just two digits.
  const start = phone.replace(/^(?:(?:\+|00)91|91(?=\d{5}))?0*/, '');
  if (start === '' && phone.startsWith('+')) return (key) => key !== '';
  if (start === '' || start === phone) return (key) => key.includes(digits);
  return (key) => key.includes(digits) || key.startsWith(start);
}
