/** iOS fixes the length of a buzz, so they differ in number. */
export const BUZZES = { lift: 1, relax: 2, attention: 3 };
