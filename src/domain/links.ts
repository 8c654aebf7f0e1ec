import * as v from 'valibot';

export interface Link {
  label: string;
  url: string;
}

/** Takes a web address, an email address or a phone number, as people write them. */
function urlOf(typed: string): string {
  if (/^(https?|mailto|tel):/i.test(typed)) return typed;
  if (v.RFC_EMAIL_REGEX.test(typed)) return `mailto:${typed}`;
  if (/^[+\d(][\d ()-]+$/.test(typed)) {
    return `tel:${typed.replace(/[ ()-]/g, '')}`;
  }
  return `https://${typed}`;
}

/** The publisher's links. One that `.env` leaves empty is absent. */
export function linksFrom(env: Record<string, string | undefined>): Link[] {
  return Object.entries({
    Website: env.WEBSITE_URL,
    'Privacy policy': env.PRIVACY_POLICY_URL,
    Support: env.SUPPORT_CONTACT,
  }).flatMap(([label, typed]) =>
    typed?.trim() ? [{ label, url: urlOf(typed.trim()) }] : [],
  );
}
