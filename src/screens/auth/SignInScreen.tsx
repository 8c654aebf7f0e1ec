import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { CredentialsForm } from '../../features/account/CredentialsForm';
import { useStoreValue } from '../../hooks/useStore';
import { selectEmail } from '../../store/selectors';
import type { AccountTask } from '../../types/account';
import type { StackProps } from '../../types/routes';

const TITLES: Record<AccountTask, string> = {
  signIn: 'Welcome back',
  signUp: 'Create your account',
  resetPassword: 'Reset your password',
};

export function SignInScreen({
  navigation,
  route,
}: StackProps<'SignIn'>): ReactNode {
  const { task } = route.params;
  const [typed, setTyped] = useState({
    email: useStoreValue(selectEmail),
    emailAgain: '',
    password: '',
  });
  return (
    <Page title={TITLES[task]} onBack={navigation.goBack}>
      <CredentialsForm key={task} task={task} typed={typed} onType={setTyped} />
      {task === 'signIn' ? (
        <Button
          kind="link"
          label="Forgot your password?"
          onPress={() => navigation.setParams({ task: 'resetPassword' })}
        />
      ) : (
        <Button
          kind="link"
          label="Sign in instead"
          onPress={() => navigation.setParams({ task: 'signIn' })}
        />
      )}
    </Page>
  );
}
