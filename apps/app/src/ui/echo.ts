import { useState } from 'react';

/**
 * What a native control should show: the user's last entry until its owner renders it again, then the owner's value.
 * Inside a layer the owner's value arrives one commit late, and React Native would meanwhile write the old one back,
 * which moves the caret and ends an input method's word. `props` is the control's own props object.
 */
export function useEcho<T>(value: T, props: object): [T, (entered: T) => void] {
  const [echo, setEcho] = useState<{ entered: T; props: object } | null>(null);
  return [echo?.props === props ? echo.entered : value, (entered) => setEcho({ entered, props })];
}
