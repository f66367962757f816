/** Evens out the many ways in which keyboards and pasting write the same thing. */

const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Control}]/gu;

/** Text as it reads: "Ｅ２" is "E2", with no invisible characters and only single spaces between words. */
export const plainText = (typed: string): string =>
  typed
    .replace(/[\t\n\r]/g, ' ')
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim();
