import * as v from 'valibot';
import type { AccountTask } from '../types/account';

export const PASSWORD_MIN_LENGTH = 8;

export interface Credentials {
  email: string;
  emailAgain: string;
  password: string;
}

const emailSchema = v.pipe(v.string(), v.rfcEmail());

/** No reset link could reach `pat@examplecom`. An account that has such an address can still sign in. */
const newEmailSchema = v.pipe(emailSchema, v.regex(/\.[a-z][^.@]+$/));

/** Keyboards add a space and a capital that she did not mean. */
export function tidyEmail(typed: string): string {
  return typed.trim().toLowerCase();
}

/** A message for each field that is wrong. */
export function credentialErrors(
  task: AccountTask,
  { email, emailAgain, password }: Credentials,
): Partial<Credentials> {
  const errors: Partial<Credentials> = {};
  if (
    !v.is(task === 'signIn' ? emailSchema : newEmailSchema, tidyEmail(email))
  ) {
    errors.email = 'Enter an email address, such as name@example.com.';
  }
  if (task === 'signIn' && !password) errors.password = 'Enter your password.';
  if (task === 'signUp' && tidyEmail(emailAgain) !== tidyEmail(email)) {
    errors.emailAgain = 'The two addresses are not the same.';
  }
  if (task === 'signUp' && password.length < PASSWORD_MIN_LENGTH) {
    errors.password = `Use at least ${PASSWORD_MIN_LENGTH} characters.`;
  }
  return errors;
}
