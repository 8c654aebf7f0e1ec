import { credentialErrors } from './credentials';

test.each([
  ['signUp', 'pat@examplecom', true],
  ['signUp', 'pat.smith@examplecom', true],
  ['signUp', 'pat@example.c', true],
  ['signUp', " Pat.O'Brien@example.co.uk ", false],
  ['signIn', 'pat@examplecom', false],
])('%s as "%s" has a message about the address: %s', (task, email, isWrong) => {
  const errors = credentialErrors(task, {
    email,
    emailAgain: email,
    password: 'long enough',
  });
  expect(Object.keys(errors)).toEqual(isWrong ? ['email'] : []);
});
