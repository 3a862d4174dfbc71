import { useRef, useState } from 'react';
import type { View } from 'react-native';
import type { Icon } from './icon';
import { ListRow } from './ListRow';
import type { Option } from './options';
import { Picker } from './Picker';

interface ChoiceRowProps<T> {
  icon?: Icon;
  title: string;
  options: Option<T>[];
  chosen: T;
  onPick: (value: T) => void;
}

/** A setting with a short list of values. An option that follows the device shows its `detail`: what that gives. */
export function ChoiceRow<T>({ icon, title, options, chosen, onPick }: ChoiceRowProps<T>) {
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const shown = options.find(({ value }) => value === chosen) ?? options[0];
  return (
    <>
      <ListRow
        ref={anchor}
        icon={icon}
        title={title}
        value={shown?.detail ?? shown?.label}
        onPress={() => setOpen(true)}
      />
      {open && <Picker label={title} {...{ anchor, options, onPick }} value={chosen} onClose={() => setOpen(false)} />}
    </>
  );
}
