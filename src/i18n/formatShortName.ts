import truncate from 'lodash/truncate';

/** With its prefix, a name of this length takes two lines of a toast on the narrowest phone. */
const MAX_SHORT_NAME_LENGTH = 32;

/** Returns `name`, truncated at a word boundary when it is too long for a toast. */
export function formatShortName(name: string): string {
  return truncate(name, { length: MAX_SHORT_NAME_LENGTH, separator: ' ', omission: '…' });
}
