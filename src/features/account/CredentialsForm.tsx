import { type ReactNode, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useAsyncAction } from '../../components/useAsyncAction';
import {
  credentialErrors,
  type Credentials,
  PASSWORD_MIN_LENGTH,
} from '../../domain/credentials';
import { useAppDispatch } from '../../hooks/useStore';
import { submitCredentials } from '../../store/accountThunks';
import type { AccountTask } from '../../types/account';

const SUBMIT_LABELS: Record<AccountTask, string> = {
  signIn: 'Sign in',
  signUp: 'Create account',
  resetPassword: 'Send reset link',
};

interface Props {
  task: AccountTask;
  typed: Credentials;
  onType: (typed: Credentials) => void;
}

export function CredentialsForm({ task, typed, onType }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { busy, error, run } = useAsyncAction();
  const [tried, setTried] = useState(false);
  const [linkSent, setLinkSent] = useState(false);
  const errors = credentialErrors(task, typed);

  function submit(): void {
    setTried(true);
    if (busy || Object.keys(errors).length > 0) return;
    setLinkSent(false);
    run(() =>
      dispatch(submitCredentials(task, typed)).then(() =>
        setLinkSent(task === 'resetPassword'),
      ),
    );
  }

  const field = (
    name: keyof Credentials,
  ): TextInputProps & { error?: string } => ({
    value: typed[name],
    error: tried ? errors[name] : undefined,
    onChangeText: text => onType({ ...typed, [name]: text }),
    onSubmitEditing: submit,
    autoCapitalize: 'none',
    autoCorrect: false,
  });

  return (
    <>
      <TextField
        label="Email"
        inputMode="email"
        autoComplete="email"
        {...field('email')}
      />
      {task === 'signUp' && (
        <TextField
          label="Confirm email"
          inputMode="email"
          autoComplete="email"
          {...field('emailAgain')}
        />
      )}
      {task !== 'resetPassword' && (
        <TextField
          label="Password"
          secureTextEntry
          hint={
            task === 'signUp'
              ? `${PASSWORD_MIN_LENGTH} characters or more`
              : undefined
          }
          autoComplete={task === 'signUp' ? 'new-password' : 'current-password'}
          {...field('password')}
        />
      )}
      {linkSent && (
        <Notice
          tone="info"
          icon="mail"
          message="If that address has an account, a link to reset its password is on its way."
        />
      )}
      <Notice message={error} />
      <Button
        label={error ? 'Retry' : SUBMIT_LABELS[task]}
        busy={busy}
        onPress={submit}
      />
    </>
  );
}
