import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import type { Observable } from '../src/utils/observable';
import { trainer } from './previewTrainer';
import { flip, type Switches, switches } from './switches';

type SwitchOf<T> = {
  [Name in keyof Switches]: Switches[Name] extends T ? Name : never;
}[keyof Switches];

export function useObserved<T>(source: Observable<T>): T {
  return useSyncExternalStore(source.subscribe, source.get);
}

export function Checkbox({
  name,
  label,
}: {
  name: SwitchOf<boolean>;
  label: string;
}): ReactNode {
  return (
    <label>
      <input
        type="checkbox"
        checked={useObserved(switches)[name]}
        onChange={event => flip({ [name]: event.target.checked })}
      />
      {label}
    </label>
  );
}

export function Slider({
  name,
  label,
  max,
  unit,
}: {
  name: SwitchOf<number>;
  label: string;
  max: number;
  unit: string;
}): ReactNode {
  const value = useObserved(switches)[name];
  return (
    <label>
      {label}
      <input
        type="range"
        max={max}
        value={value}
        onChange={event => flip({ [name]: event.target.valueAsNumber })}
      />
      {value}
      {unit}
    </label>
  );
}

export function useArrowKeysToLift(): void {
  useEffect(() => {
    function onKey(event: KeyboardEvent): void {
      const deg = { ArrowUp: switches.get().strengthDeg, ArrowDown: -4 }[
        event.key
      ];
      const typing = (event.target as Element).matches(
        ':is(input, textarea):not(#panel *)',
      );
      if (deg === undefined || typing) return;
      event.preventDefault();
      trainer.extraLiftDeg = event.type === 'keydown' ? deg : 0;
    }
    const events = ['keydown', 'keyup'] as const;
    events.forEach(type => window.addEventListener(type, onKey, true));
    return () =>
      events.forEach(type => window.removeEventListener(type, onKey, true));
  }, []);
}
