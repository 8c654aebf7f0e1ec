import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { CredentialsForm } from '../../features/account/CredentialsForm';
import { useAppSelector } from '../../hooks/useStore';
import { selectEmail } from '../../store/selectors';
import type { AccountTask } from '../../types/account';
import type { AppScreenProps } from '../../types/routes';

const TITLES: Record<AccountTask, string> = {
  signIn: 'Welcome back',
  signUp: 'Create your account',
  resetPassword: 'Reset your password',
};

export function SignInScreen({
  navigation,
  route,
}: AppScreenProps<'SignIn'>): ReactNode {
  const { task } = route.params;
  const lastEmail = useAppSelector(selectEmail);
  const [typed, setTyped] = useState({
    email: task === 'signUp' ? '' : lastEmail,
    emailAgain: '',
    password: '',
  });
  return (
    <Screen title={TITLES[task]} onBack={navigation.goBack}>
      <CredentialsForm key={task} task={task} typed={typed} onType={setTyped} />
      {task === 'signIn' ? (
        <Button
          variant="link"
          label="Forgot your password?"
          onPress={() => navigation.setParams({ task: 'resetPassword' })}
        />
      ) : (
        <Button
          variant="link"
          label="Sign in instead"
          onPress={() => navigation.setParams({ task: 'signIn' })}
        />
      )}
    </Screen>
  );
}
