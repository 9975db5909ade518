const MAX_DOMAIN_LENGTH = 253;
const URL_HOST =
  /^(?:[a-z][a-z0-9+.-]*:\/\/)?(?:[^/\\?#\s]*@)?([^/\\?#:]*)(?::\d*)?(?:[/\\?#].*)?$/;
/** Text copied from a right-to-left page has these around a URL. */
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const LABEL = /^(?!-)[\p{L}\p{M}\p{N}_-]{1,63}$/u;

/**
 * Returns the domain of a typed name or a pasted URL, without "www.", or null if there is none.
 * An international name stays readable; the Android module converts it to ASCII.
 */
export function parseDomain(text: string): string | null {
  const normalizedText = text.replace(DIRECTION_MARKS, '').trim().normalize('NFKC');
  // Lower-casing a Turkish İ would leave a combining dot on the i.
  const url = normalizedText.replaceAll('İ', 'i').toLowerCase().normalize('NFC');
  const domain = (URL_HOST.exec(url)?.[1] ?? '')
    .replace(/\.$/, '')
    .replace(/^((\*|www)\.(?=.+\.))+/, '');
  const labels = domain.split('.');
  const isValid =
    domain.length <= MAX_DOMAIN_LENGTH &&
    labels.length >= 2 &&
    labels.every((label) => LABEL.test(label));
  return isValid ? domain : null;
}
