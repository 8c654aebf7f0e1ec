import { createContext, type ReactNode, useContext } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { Link } from '../../domain/links';
import { spacing } from '../../theme/spacing';

export const LinksContext = createContext<readonly Link[]>([]);

export function PublisherLinks({ only }: { only?: string }): ReactNode {
  const links = useContext(LinksContext).filter(
    ({ label }) => !only || label === only,
  );
  const { error, run } = useAsyncAction();
  if (links.length === 0) return null;
  return (
    <>
      <View style={styles.links}>
        {links.map(({ label, url }) => (
          <Touchable
            key={label}
            role="link"
            onPress={() => run(() => Linking.openURL(url))}
          >
            <AppText variant="strong" color="accent">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Notice message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
