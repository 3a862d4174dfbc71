import { useLingui } from '@lingui/react/macro';
import { LINK_TYPES, type LinkFields } from '@team-gantt/core/model/schemas';
import { typeOf } from '@team-gantt/core/rules/link-rules';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { describeProblem } from '@/data/refusals';
import { localDigits } from '@/i18n/digits';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';
import { ICON } from '@/ui/metrics';
import { Popover, type Anchor } from '@/ui/Popover';
import { useRadioGroup } from '@/ui/roving-focus';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { linkTypeWords } from './link-wording';
import { readLag } from './task-form';

interface LinkProps {
  link: LinkFields;
  onChange: (fields: LinkFields) => void;
}

function TypeChoice({ link, onChange }: LinkProps) {
  const { t } = useLingui();
  const { color } = useTheme();
  const radio = useRadioGroup(LINK_TYPES, typeOf(link), (type) => onChange({ type }));
  const words = linkTypeWords();
  return (
    <View role="radiogroup" aria-label={t`Link type`}>
      {LINK_TYPES.map((type) => (
        <Touchable key={type} {...radio(type)} aria-label={words[type].name} style={styles.type}>
          <View style={styles.words}>
            <Text>{words[type].name}</Text>
            <Text variant="caption" tone="muted">
              {words[type].meaning}
            </Text>
          </View>
          {type === typeOf(link) && <Check size={ICON} color={color.accent} />}
        </Touchable>
      ))}
    </View>
  );
}

interface LinkEditorProps extends LinkProps {
  /** The predecessor's. */
  title: string;
  anchor: Anchor;
  onClose: () => void;
}

/** A dependency's type and lag. They are saved with the rest of the form. */
export function LinkEditor({ title, anchor, link, onChange, onClose }: LinkEditorProps) {
  const { t } = useLingui();
  const [text, setText] = useState(localDigits(link.lag ?? 0));
  const [refused, setRefused] = useState(false);

  function type(typed: string) {
    const lag = readLag(typed);
    setText(typed);
    setRefused(false);
    if (lag !== null) onChange({ lag });
  }
  const step = (days: number) => type(localDigits((link.lag ?? 0) + days));
  const finish = () => (readLag(text) === null ? setRefused(true) : onClose());

  return (
    <Popover label={t`Depends on “${title}”`} anchor={anchor} width={340} height={370} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        <TypeChoice link={link} onChange={onChange} />
        <View style={styles.rest}>
          <Field
            label={t`Lag in working days`}
            hint={t`Below 0, the two tasks may overlap.`}
            error={refused ? describeProblem('lag', 'out_of_range') : undefined}
            // These two have a minus sign.
            keyboardType={Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' })}
            selectTextOnFocus
            value={text}
            onChangeText={type}
            onBlur={() => setRefused(readLag(text) === null)}
            onSubmitEditing={finish}
            after={
              <>
                <IconButton small icon={Minus} label={t`One day less`} onPress={() => step(-1)} />
                <IconButton small icon={Plus} label={t`One day more`} onPress={() => step(1)} />
              </>
            }
          />
          <Button label={t`Done`} onPress={finish} />
        </View>
      </ScrollView>
    </Popover>
  );
}

const styles = StyleSheet.create({
  body: { padding: 8 },
  type: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1 },
  rest: { gap: 12, padding: 12 },
});
