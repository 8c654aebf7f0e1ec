import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Emblem } from '../../components/Emblem';
import { Screen } from '../../components/Screen';
import { AppText } from '../../components/AppText';
import { DeletionNotice } from '../../features/account/DeletionNotice';
import { ExpiredNotice } from '../../features/account/ExpiredNotice';
import { PublisherLinks } from '../../features/account/PublisherLinks';
import { SignedOutData } from '../../features/account/SignedOutData';
import { spacing } from '../../theme/spacing';
import type { AppScreenProps } from '../../types/routes';

export function LandingScreen({
  navigation,
}: AppScreenProps<'Landing'>): ReactNode {
  return (
    <Screen
      dock={
        <>
          <Button
            label="Sign in"
            onPress={() => navigation.navigate('SignIn', { task: 'signIn' })}
          />
          <Button
            variant="secondary"
            label="Create account"
            onPress={() => navigation.navigate('SignIn', { task: 'signUp' })}
          />
          <PublisherLinks />
        </>
      }
    >
      <DeletionNotice />
      <ExpiredNotice />
      <View style={styles.name}>
        <Emblem />
        <AppText variant="giant" role="heading">
          Steady
        </AppText>
        <AppText color="softText" centered>
          A few quiet minutes, every day.
        </AppText>
      </View>
      <SignedOutData />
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
