// The library calls these components as plain functions, so they may use no hooks.
'use no memo';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import type { Theme } from '@/ui/tokens';
import type { WidgetDay, WidgetTask } from '../widgets.types';

const PADDING = 12;
const HEADING_HEIGHT = 20;
/** Below this height for each of three rows, a task's title and its date share a line. */
const TWO_LINES = 36;

const hex = (color: string) => color as HexColor;

function TaskRow({ task, theme, isLow }: { task: WidgetTask; theme: Theme; isLow: boolean }) {
  const due = <TextWidget text={task.due} maxLines={1} style={{ fontSize: 11, color: hex(theme.color[task.tone]) }} />;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: task.url }}
      accessibilityLabel={`${task.title}, ${task.due}`}
      style={{ width: 'match_parent', height: 0, flex: 1, flexDirection: 'row', alignItems: 'center', flexGap: 8 }}
    >
      <FlexWidget
        style={{ width: 3, height: isLow ? 14 : 28, borderRadius: 2, backgroundColor: hex(theme.project[task.color]) }}
      />
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <TextWidget
          text={task.title}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 14, fontWeight: '500', color: hex(theme.color.text) }}
        />
        {!isLow && due}
      </FlexWidget>
      {isLow && due}
    </FlexWidget>
  );
}

/** Without `day`, as before the app's first start, it is a card that opens the app. */
export function AndroidNextDue({ day, theme, height }: { day?: WidgetDay; theme: Theme; height: number }) {
  const { color } = theme;
  const isLow = height < 2 * PADDING + HEADING_HEIGHT + 3 * TWO_LINES;
  const tasks = day?.tasks ?? [];
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={day && (tasks.length > 0 ? day.heading : day.empty)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: 20,
        backgroundColor: hex(color.surface),
      }}
    >
      <TextWidget
        text={day?.heading ?? 'Team Gantt'}
        style={{ marginBottom: 4, fontSize: 12, fontWeight: '600', color: hex(color.accent) }}
      />
      {tasks.map((task) => (
        <TaskRow key={task.url} {...{ task, theme, isLow }} />
      ))}
      {day && tasks.length === 0 && <TextWidget text={day.empty} style={{ fontSize: 14, color: hex(color.muted) }} />}
      {tasks.length < 3 && <FlexWidget style={{ height: 0, flex: 3 - tasks.length }} />}
    </FlexWidget>
  );
}
