import { useLingui } from '@lingui/react/macro';
import { depthOf } from '@team-gantt/core/state/nodes';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Platform, View, type TextInput } from 'react-native';
import { reportRefusal } from '@/data/mutate';
import { Input } from '@/ui/Input';
import { isImeKey, type KeyEvent } from '@/ui/keys';
import { makeStyles } from '@/ui/theme';
import { useChart } from '../chart';
import type { Typing } from '../chart-state';
import { commitTyping, nestTyping, showTyping, typingRow } from '../typing';
import { indentOf } from '../viewport/metrics';
import { yOfRow, type Canvas } from './canvas';

function Editor({ canvas: { chart, frame }, typing }: { canvas: Canvas; typing: Typing }) {
  const { t } = useLingui();
  const styles = useStyles();
  const renamed = typing.kind === 'rename' ? chart.scene.find(typing.id)?.node : undefined;
  const [title, setTitle] = useState(renamed?.task.title ?? '');
  const input = useRef<TextInput>(null);
  // The Paywall takes the focus away, and closing does too; neither means that the user left the field.
  const busy = useRef(false);
  const row = typingRow(chart, typing);

  // react-native-web selects a moment after the focus, by when a quick typist has begun.
  useLayoutEffect(() => {
    if (Platform.OS === 'web' && typing.kind === 'rename')
      (input.current as unknown as HTMLInputElement | null)?.select();
  }, [typing.kind]);

  // A phone's keyboard makes the screen shorter.
  useEffect(() => showTyping(chart), [chart, frame.height]);

  useEffect(() => {
    if (row === undefined) chart.type(null);
  }, [chart, row]);

  function close() {
    busy.current = true;
    chart.type(null);
    chart.focus?.();
  }

  async function commit(goOn: boolean) {
    if (busy.current) return;
    if (title.trim() === '') return goOn ? close() : chart.type(null);
    busy.current = true;
    // Cleared at once, so that the next title can be typed without a pause.
    if (goOn && typing.kind === 'add') setTitle('');
    const refusal = await commitTyping(chart, title, goOn);
    busy.current = false;
    reportRefusal(refusal);
    // Leaving the field and then declining the upgrade is an answer; asking again would trap the user.
    if (refusal?.code === 'plan' && !goOn) return chart.type(null);
    if (refusal) setTitle(title);
    if (goOn && chart.state.typing) input.current?.focus();
    else if (goOn) chart.focus?.();
  }

  function onKeyPress(event: KeyEvent) {
    const { key, shiftKey } = event.nativeEvent;
    if (isImeKey(event.nativeEvent)) return;
    if (key === 'Escape') close();
    if (key === 'Tab' && typing.kind === 'add') {
      event.preventDefault();
      nestTyping(chart, shiftKey ? 'out' : 'in');
    }
  }

  if (row === undefined) return null;
  const parent = typing.kind === 'add' ? chart.scene.place(typing.place)?.parent : renamed?.parent;
  const { metrics } = frame;
  const depth = parent && !chart.state.criteria.byPerson ? depthOf(parent) + 1 : 0;
  const start = indentOf(metrics, depth) + (metrics.nameWidth > 0 ? 13 : 0);
  const width = Math.max(200, (metrics.nameWidth || frame.width) - start - 8);
  return (
    <View style={[styles.frame, { top: yOfRow(frame, row), start, width, height: metrics.rowHeight }]}>
      <Input
        ref={input}
        label={typing.kind === 'add' ? t`New task title` : t`Task title`}
        placeholder={t`Task title`}
        value={title}
        onChangeText={setTitle}
        autoFocus
        selectTextOnFocus={typing.kind === 'rename' && Platform.OS !== 'web'}
        enterKeyHint={typing.kind === 'add' ? 'next' : 'done'}
        submitBehavior="submit"
        // The only spelling that react-native-web knows.
        // oxlint-disable-next-line typescript/no-deprecated
        blurOnSubmit={false}
        onSubmitEditing={() => void commit(true)}
        onBlur={() => void commit(false)}
        onKeyPress={onKeyPress}
        boxStyle={[styles.box, { minHeight: metrics.rowHeight - 4 }]}
      />
    </View>
  );
}

/** The field for a title typed in place. It stays mounted from one new task to the next, so a phone's keyboard stays up. */
export function TitleEditor({ canvas }: { canvas: Canvas }) {
  const typing = useChart(canvas.chart, (state) => state.typing);
  useChart(canvas.chart, (state) => state.typing && state.revision);
  return typing && <Editor key={typing.kind === 'rename' ? typing.id.taskId : 'add'} canvas={canvas} typing={typing} />;
}

const useStyles = makeStyles(({ color }) => ({
  frame: { position: 'absolute', justifyContent: 'center' },
  box: { backgroundColor: color.surface },
}));
