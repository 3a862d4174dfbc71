// The build turns a 'widget' function into a string, which the widget extension runs with @expo/ui as its globals.
// So it can use nothing from outside itself, nor spreads and other syntax that compile to helpers.
import { AccessoryWidgetBackground, Capsule, HStack, Link, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { localMidnight } from '@team-gantt/core/model/day';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import { THEMES, type Theme } from '@/ui/tokens';
import type { WidgetDay } from '../widgets.types';

type Palette = Record<'surface' | 'text' | 'muted' | 'accent' | 'late' | 'due', string> & Theme['project'];

function paletteOf({ color, project }: Theme): Palette {
  const { surface, text, muted, accent, late, due } = color;
  return { surface, text, muted, accent, late, due, ...project };
}

/** Empty for the placeholder that iOS draws while it waits. */
type NextDueProps = Partial<WidgetDay & Record<Theme['scheme'], Palette>>;

function NextDue(props: NextDueProps, environment: WidgetEnvironment) {
  'widget';
  const ink = environment.colorScheme === 'dark' ? props.dark : props.light;
  if (!ink || !props.tasks || !props.url) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  const isWide = environment.widgetFamily === 'systemMedium';

  const rows = props.tasks.map((task) => {
    const title = (
      <Text
        modifiers={[
          font({ size: isWide ? 15 : 13, weight: 'medium' }),
          foregroundStyle(ink.text),
          lineLimit(1),
          privacySensitive(true),
        ]}
      >
        {task.title}
      </Text>
    );
    const due = (
      <Text modifiers={[font({ size: isWide ? 13 : 11 }), foregroundStyle(ink[task.tone]), lineLimit(1)]}>
        {task.due}
      </Text>
    );
    return (
      <Link key={task.url} destination={task.url}>
        <HStack spacing={8}>
          <Capsule modifiers={[frame({ width: 3, height: 26 }), foregroundStyle(ink[task.color])]} />
          <VStack alignment="leading" spacing={0}>
            {title}
            {!isWide && due}
          </VStack>
          <Spacer minLength={0} />
          {isWide && due}
        </HStack>
      </Link>
    );
  });

  return (
    <VStack
      alignment="leading"
      spacing={isWide ? 8 : 4}
      modifiers={[
        frame({ maxWidth: 10_000, maxHeight: 10_000, alignment: 'topLeading' }),
        containerBackground(ink.surface, 'widget'),
        widgetURL(props.url),
      ]}
    >
      <Text modifiers={[font({ size: 12, weight: 'semibold' }), foregroundStyle(ink.accent)]}>{props.heading}</Text>
      {rows.length > 0 ? rows : <Text modifiers={[font({ size: 13 }), foregroundStyle(ink.muted)]}>{props.empty}</Text>}
    </VStack>
  );
}

/** The lock screen takes its colours from the system. */
function DueToday(props: Partial<WidgetDay['today']>, environment: WidgetEnvironment) {
  'widget';
  const ground = containerBackground('clear', 'widget');
  if (!props.url || !props.sentence) return <Spacer modifiers={[ground]} />;
  const link = widgetURL(props.url);

  if (environment.widgetFamily === 'accessoryInline') return <Text modifiers={[ground, link]}>{props.sentence}</Text>;
  if (environment.widgetFamily === 'accessoryRectangular') {
    return (
      <VStack alignment="leading" modifiers={[frame({ maxWidth: 10_000, alignment: 'leading' }), ground, link]}>
        <Text modifiers={[font({ textStyle: 'headline' }), minimumScaleFactor(0.7)]}>{props.sentence}</Text>
        {!!props.firstTitle && <Text modifiers={[lineLimit(1), privacySensitive(true)]}>{props.firstTitle}</Text>}
      </VStack>
    );
  }
  return (
    <ZStack modifiers={[accessibilityElement('ignore'), accessibilityLabel(props.sentence), ground, link]}>
      <AccessoryWidgetBackground />
      <VStack spacing={0} modifiers={[frame({ maxWidth: 48 })]}>
        <Text modifiers={[font({ size: 24, weight: 'semibold' }), lineLimit(1), minimumScaleFactor(0.4)]}>
          {props.figure}
        </Text>
        <Text modifiers={[font({ size: 10 }), lineLimit(1), minimumScaleFactor(0.6)]}>{props.caption}</Text>
      </VStack>
    </ZStack>
  );
}

// The names are those in app.json.
const nextDue = createWidget('NextDue', NextDue);
const dueToday = createWidget('DueToday', DueToday);

/** An entry for each midnight, which iOS turns to by itself. */
export async function show(days: WidgetDay[]): Promise<void> {
  const palettes = { light: paletteOf(THEMES.light), dark: paletteOf(THEMES.dark) };
  nextDue.updateTimeline(days.map((day) => ({ date: localMidnight(day.day), props: { ...day, ...palettes } })));
  dueToday.updateTimeline(days.map((day) => ({ date: localMidnight(day.day), props: day.today })));
}
