import { localDay } from '@team-gantt/core/model/day';
import { requestWidgetUpdate, type WidgetInfo, type WidgetTaskHandlerProps } from 'react-native-android-widget';
import { THEMES } from '@/ui/tokens';
import { openStore } from '../storage';
import type { WidgetDay } from '../widgets.types';
import { AndroidNextDue } from './AndroidNextDue';

/** As in app.json. */
const NAME = 'NextDue';
/** The 1 is the format version. */
const KEY = 'days/1';

const store = openStore('widgets');

function draw(days: WidgetDay[], { height }: WidgetInfo) {
  const today = localDay(new Date());
  const day = days.find((each) => each.day >= today) ?? days.at(-1);
  return {
    light: <AndroidNextDue day={day} theme={THEMES.light} height={height} />,
    dark: <AndroidNextDue day={day} theme={THEMES.dark} height={height} />,
  };
}

export async function show(days: WidgetDay[]): Promise<void> {
  await requestWidgetUpdate({ widgetName: NAME, renderWidget: (info) => draw(days, info) });
  await store.write(new Map([[KEY, JSON.stringify(days)]]));
}

/** Android calls this about every half hour, with or without the app, and so the day turns. */
export async function redraw({ widgetInfo, renderWidget }: WidgetTaskHandlerProps): Promise<void> {
  const stored = (await store.read([KEY])).get(KEY);
  renderWidget(draw(JSON.parse(stored ?? '[]') as WidgetDay[], widgetInfo));
}
