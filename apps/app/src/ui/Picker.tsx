import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useId, useMemo, useRef, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { Input } from './Input';
import { handleKeys, keyProps, webProps } from './keys';
import { CONTROL, ICON, IS_TOUCH } from './metrics';
import { take, type Option } from './options';
import { Popover, type Anchor } from './Popover';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { RADIUS } from './tokens';
import { Touchable } from './Touchable';

const MOST_FOUND = 60;
/** A search through more options than this gets a whole sheet on phones. */
const FEW = 6;

/** A short list, or a search that yields its matches one by one and is shown with a search box. */
export type OptionSource<T> = readonly Option<T>[] | ((query: string) => Iterable<Option<T>>);

interface PickerProps<T> {
  label: string;
  anchor: Anchor;
  options: OptionSource<T>;
  value?: T;
  onPick: (value: T) => void;
  onClose: () => void;
}

function OptionList<T>({ label, options, value, onPick, onClose }: PickerProps<T>) {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const id = useId();
  const list = useRef<View>(null);
  const [query, setQuery] = useState('');
  const searchable = typeof options === 'function';
  const { items, more } = useMemo(
    () => (typeof options === 'function' ? take(options(query), MOST_FOUND) : { items: options, more: false }),
    [options, query],
  );
  const chosen = items.findIndex((option) => option.value === value);
  const [active, setActive] = useState(Math.max(0, chosen));

  useEffect(() => {
    if (Platform.OS === 'web' && !searchable) list.current?.focus();
  }, [searchable]);
  useEffect(() => {
    if (Platform.OS === 'web') document.getElementById(`${id}-${active}`)?.scrollIntoView({ block: 'nearest' });
  }, [id, active, query]);

  function pick(option = items[active]) {
    if (!option) return;
    onClose();
    onPick(option.value);
  }
  const step = (by: number) => () => setActive((active + by + items.length) % Math.max(1, items.length));
  const keys = { ArrowDown: step(1), ArrowUp: step(-1), Enter: () => pick() };
  const pointsAtActive = { 'aria-activedescendant': items[active] && `${id}-${active}` };

  return (
    <>
      {searchable && (
        <Input
          label={t`Search`}
          placeholder={t`Search`}
          before={<Search size={ICON} color={color.muted} />}
          autoFocus={!IS_TOUCH}
          autoCorrect={false}
          value={query}
          onChangeText={(text) => {
            setQuery(text);
            setActive(0);
          }}
          onKeyPress={handleKeys(keys)}
          {...webProps({ role: 'combobox', 'aria-expanded': true, 'aria-controls': id, ...pointsAtActive })}
          boxStyle={styles.search}
        />
      )}
      <ScrollView keyboardShouldPersistTaps="handled" style={!IS_TOUCH && styles.scroller}>
        <View
          ref={list}
          id={id}
          aria-label={label}
          {...webProps({ role: 'listbox', tabIndex: 0, ...pointsAtActive })}
          {...keyProps({ ...keys, ' ': keys.Enter })}
          style={styles.list}
        >
          {items.map((option, index) => (
            <Touchable
              key={String(option.value)}
              id={`${id}-${index}`}
              role="option"
              aria-selected={index === chosen}
              tabIndex={Platform.OS === 'web' ? -1 : 0}
              onPress={() => pick(option)}
              style={[styles.option, index === active && !IS_TOUCH && styles.active]}
            >
              {option.mark}
              <Text numberOfLines={2} style={styles.label}>
                {option.label}
              </Text>
              {option.detail && (
                <Text variant="caption" tone="muted" numberOfLines={1} style={styles.detail}>
                  {option.detail}
                </Text>
              )}
              {index === chosen && <Check size={ICON} color={color.accent} />}
            </Touchable>
          ))}
        </View>
        {(more || items.length === 0) && (
          <Text role="status" variant="caption" tone="muted" style={styles.note}>
            {more
              ? t`Search to find the rest.`
              : query
                ? t`Nothing matches. Try fewer words.`
                : t`Nothing to choose yet.`}
          </Text>
        )}
      </ScrollView>
    </>
  );
}

/** A list to choose one option from. It is open for as long as it is mounted. */
export function Picker<T>(props: PickerProps<T>) {
  const { label, anchor, options, onClose } = props;
  const searchable = typeof options === 'function';
  const [long] = useState(() => searchable && take(options(''), FEW).more);
  const size = searchable ? { width: 340, height: 360 } : { width: 200, height: options.length * CONTROL + 12 };
  return (
    <Popover {...{ label, anchor, onClose }} {...size} tall={long}>
      <OptionList {...props} />
    </Popover>
  );
}

const useStyles = makeStyles(({ color }) => ({
  search: { marginHorizontal: IS_TOUCH ? 16 : 8, marginTop: IS_TOUCH ? 4 : 8, marginBottom: 4 },
  scroller: { maxHeight: 304 },
  list: { padding: IS_TOUCH ? 8 : 4, outlineStyle: 'solid', outlineWidth: 0 },
  option: {
    minHeight: CONTROL,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: IS_TOUCH ? 12 : 10,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  active: { backgroundColor: color.accentTint },
  label: { flex: 1 },
  detail: { maxWidth: '45%' },
  note: { paddingHorizontal: 16, paddingBottom: 16, textAlign: 'center' },
}));
