import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { CredentialsForm } from '../../features/account/CredentialsForm';
import { PublisherLinks } from '../../features/account/PublisherLinks';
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
  const [typed, setTyped] = useState({
    email: '',
    emailAgain: '',
    password: '',
  });
  return (
    <Screen title={TITLES[task]} onBack={navigation.goBack}>
      {task === 'signUp' && (
        <>
          <AppText color="softText">
            Your training data, such as sessions and notes, is stored in your
            account.
          </AppText>
          <PublisherLinks only="Privacy policy" />
        </>
      )}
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
