// Wording that server messages and screens share.

export const countOf = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

/** A count that stopped at `cap` reads as "1,000+". */
export const cappedCount = (count, cap) =>
  count >= cap ? `${cap.toLocaleString('en-US')}+` : count;

export const joinWords = (words, conjunction = 'and') =>
  words.length > 1
    ? `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}`
    : (words[0] ?? '');

export const sentenceCase = (words) => words.charAt(0).toUpperCase() + words.slice(1);
