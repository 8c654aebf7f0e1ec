import { type ReactNode, useEffect, useState } from 'react';
import {
  type GestureResponderEvent,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { observable } from '../utils/observable';

/** A slow double tap takes up to this long, and its second tap lands within this distance. */
const DOUBLE_TAP_MS = 600;
const FINGER_RADIUS = 28;

const lastTap = observable<ViewStyle | null>(null);

/** A press from a keyboard or a screen reader has no place on the screen, and needs no shield. */
export function shieldTap(event?: GestureResponderEvent): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (!pageX || !pageY) return;
  lastTap.set({
    ...styles.spot,
    left: pageX - FINGER_RADIUS,
    top: pageY - FINGER_RADIUS,
  });
}

interface Props {
  /** Covers everything at first, for what can appear by itself as her finger comes down. */
  coversOnMount?: boolean;
}

/**
 * Covers the place of her last tap for a moment, so that a second tap cannot land on
 * whatever has appeared there. Each native window needs its own, above all else.
 */
export function TapShield({ coversOnMount }: Props): ReactNode {
  const [cover, setCover] = useState<ViewStyle | null>(
    coversOnMount ? StyleSheet.absoluteFill : null,
  );
  useEffect(() => lastTap.subscribe(setCover), []);
  useEffect(() => {
    if (!cover) return;
    const timer = setTimeout(
      () => setCover(latest => (latest === cover ? null : latest)),
      DOUBLE_TAP_MS,
    );
    return () => clearTimeout(timer);
  }, [cover]);
  return (
    cover && <View testID="tap-shield" collapsable={false} style={cover} />
  );
}

const styles = StyleSheet.create({
  spot: {
    position: 'absolute',
    width: 2 * FINGER_RADIUS,
    height: 2 * FINGER_RADIUS,
  },
});
