import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Emblem } from '../../components/Emblem';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { AppText } from '../../components/AppText';
import { useAppSelector } from '../../hooks/useStore';
import { spacing } from '../../theme/spacing';
import type { AppScreenProps } from '../../types/routes';

export function LandingScreen({
  navigation,
}: AppScreenProps<'Landing'>): ReactNode {
  const expired = useAppSelector(
    ({ account }) => account.kind === 'signedIn' && account.expired,
  );
  return (
    <Screen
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
            variant="secondary"
            label="Create account"
            onPress={() => navigation.navigate('SignIn', { task: 'signUp' })}
          />
        </>
      }
    >
      <View style={styles.name}>
        <Emblem />
        <AppText variant="giant" role="heading">
          Steady
        </AppText>
        <AppText color="softText" centered>
          A few quiet minutes, every day.
        </AppText>
      </View>
    </Screen>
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
