import Check from 'lucide-react-native/icons/check';
import { Fragment, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import type { Icon } from './icon';
import { webProps } from './keys';
import { CONTROL, ICON, IS_TOUCH } from './metrics';
import { Popover, type Anchor } from './Popover';
import { useRovingFocus } from './roving-focus';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { RADIUS } from './tokens';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  onSelect: () => void;
  icon?: Icon;
  /** The keys that do the same. */
  hint?: string;
  checked?: boolean;
  danger?: boolean;
  disabled?: boolean;
  /** Draws a line above the item. */
  startsGroup?: boolean;
}

interface MenuProps {
  label: string;
  anchor: Anchor;
  items: readonly MenuItem[];
  onClose: () => void;
}

function MenuItems({ label, items, onClose }: Omit<MenuProps, 'anchor'>) {
  const styles = useStyles();
  const { color } = useTheme();
  const enabled = items.filter((item) => !item.disabled);
  const { refAt, focus, focusFirst } = useRovingFocus(enabled.length);
  useEffect(() => {
    if (Platform.OS === 'web') focusFirst();
  }, [focusFirst]);

  return (
    <ScrollView role="menu" aria-label={label} contentContainerStyle={styles.list}>
      {items.map((item) => {
        const { icon: Glyph, checked } = item;
        const index = enabled.indexOf(item);
        return (
          <Fragment key={item.label}>
            {item.startsGroup && <View role="separator" style={styles.line} />}
            <Touchable
              ref={item.disabled ? undefined : refAt(index)}
              role="menuitem"
              {...(checked !== undefined && webProps({ role: 'menuitemcheckbox' }))}
              aria-label={item.label}
              aria-checked={checked}
              disabled={item.disabled}
              keys={{
                ArrowDown: () => focus(index + 1),
                ArrowUp: () => focus(index - 1),
                Home: () => focus(0),
                End: () => focus(-1),
              }}
              onPress={() => {
                onClose();
                item.onSelect();
              }}
              style={styles.item}
            >
              {Glyph && <Glyph size={ICON} color={item.danger ? color.late : color.muted} />}
              <Text tone={item.danger ? 'late' : 'text'} style={styles.label}>
                {item.label}
              </Text>
              {item.hint && !IS_TOUCH && (
                <Text variant="caption" tone="muted">
                  {item.hint}
                </Text>
              )}
              {checked && <Check size={ICON} color={color.accent} />}
            </Touchable>
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

/** It is open for as long as it is mounted. */
export function Menu({ anchor, ...menu }: MenuProps) {
  return (
    <Popover label={menu.label} anchor={anchor} height={menu.items.length * (CONTROL + 4) + 12} onClose={menu.onClose}>
      <MenuItems {...menu} />
    </Popover>
  );
}

interface MenuTriggerProps extends Pick<MenuProps, 'label'> {
  /** A function is asked only while the menu is open, so the button need not follow what its items depend on. */
  items: MenuProps['items'] | (() => MenuProps['items']);
  /** Spread the props on a `Button` or an `IconButton`. */
  children: (props: { ref: RefObject<View | null>; onPress: () => void; 'aria-expanded': boolean }) => ReactNode;
}

/** A button together with the menu that it opens. */
export function MenuTrigger({ children, label, items }: MenuTriggerProps) {
  const ref = useRef<View>(null);
  const [open, setOpen] = useState(false);
  return (
    <>
      {children({ ref, onPress: () => setOpen(true), 'aria-expanded': open, ...webProps({ 'aria-haspopup': 'menu' }) })}
      {open && (
        <Menu
          label={label}
          items={typeof items === 'function' ? items() : items}
          anchor={ref}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ color }) => ({
  list: { padding: IS_TOUCH ? 8 : 4 },
  item: {
    minHeight: IS_TOUCH ? 48 : CONTROL,
    flexDirection: 'row',
    alignItems: 'center',
    gap: IS_TOUCH ? 12 : 8,
    paddingHorizontal: IS_TOUCH ? 12 : 8,
    borderRadius: RADIUS.control,
  },
  label: { flex: 1 },
  line: { height: 1, marginVertical: 4, marginHorizontal: 8, backgroundColor: color.line },
}));
