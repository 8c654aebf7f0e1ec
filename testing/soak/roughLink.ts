import { decodeFrame, encodeFrame } from '../../src/domain/protocol';

/** A link as it behaves through a body. A test sets its fields to make trouble. */
export function roughLink(link, clock, { chance, between, oneOf }) {
  const damages = [
    bytes => bytes.subarray(2),
    bytes => encodeFrame({ ...decodeFrame(bytes), battery: 255 }),
    bytes =>
      encodeFrame({ ...decodeFrame(bytes), angleTenths: between(-3000, 3000) }),
    bytes =>
      encodeFrame({
        ...decodeFrame(bytes),
        tMs: decodeFrame(bytes).tMs + oneOf([-70_000, 4096, 2 ** 24]),
      }),
  ];
  const rough = {
    ...link,
    lossRate: 0,
    damageRate: 0,
    delayedUntil: 0,
    hangingUntil: 0,
    connections: new Set(),
    dropConnection: () =>
      [...rough.connections].forEach(listener => listener.onLost()),

    connect(bleId, listener) {
      const held = [];
      const onPacket = bytes => {
        if (!chance(rough.lossRate)) {
          held.push(chance(rough.damageRate) ? oneOf(damages)(bytes) : bytes);
        }
        if (chance(rough.damageRate)) held.push(bytes);
        if (clock.uptime() >= rough.delayedUntil) {
          held.splice(0).forEach(listener.onPacket);
        }
      };
      const cancel =
        clock.uptime() < rough.hangingUntil
          ? null
          : link.connect(bleId, { ...listener, onPacket });
      rough.connections.add(listener);
      return () => {
        rough.connections.delete(listener);
        cancel?.();
      };
    },
  };
  return rough;
}
