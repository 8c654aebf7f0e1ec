import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Emblem } from '../../components/Emblem';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Words } from '../../components/Words';
import { useStoreValue } from '../../hooks/useStore';
import { spacing } from '../../theme/spacing';
import type { StackProps } from '../../types/routes';

export function LandingScreen({
  navigation,
}: StackProps<'Landing'>): ReactNode {
  const expired = useStoreValue(
    ({ account }) => account.kind === 'signedIn' && account.expired,
  );
  return (
    <Page
      dock={
        <>
          {expired && (
            <Notice
              tone="info"
              message="Please sign in again. Everything on this phone has been kept."
            />
          )}
          <Button
            label="Sign in"
            onPress={() => navigation.navigate('SignIn', { task: 'signIn' })}
          />
          <Button
            kind="plain"
            label="Create account"
            onPress={() => navigation.navigate('SignIn', { task: 'signUp' })}
          />
        </>
      }
    >
      <View style={styles.name}>
        <Emblem />
        <Words look="giant" role="heading">
          Steady
        </Words>
        <Words color="softText" centred>
          A few quiet minutes, every day.
        </Words>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  name: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
