import { useLingui } from '@lingui/react/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { Box, Caption, Card, Words } from '@/components/drawing/shapes';
import { localDigits } from '@/i18n/digits';
import { useTheme } from '@/ui/theme';
import { SHADOW } from '@/ui/tokens';

const APP_ICONS = [0, 1, 2, 3];

export function WidgetsPicture() {
  const { t } = useLingui();
  const { color, project } = useTheme();
  const tasks = [
    { title: t`Sketch`, hue: project.blue },
    { title: t`Photo shoot`, hue: project.green },
    { title: t`Launch`, hue: project.purple },
  ];
  return (
    <>
      <Card at={[104, 6, 128, 208]} radius={24} fill={color.sunken} style={{ borderWidth: 3, borderColor: color.edge }}>
        <Box at={[44, 7, 34, 9]} radius={5} fill={color.edge} />
        {[30, 58, 142, 170].map((y) =>
          APP_ICONS.map((index) => <Box key={index} at={[10 + index * 27, y, 21, 21]} radius={6} fill={color.chip} />),
        )}
      </Card>
      <Card at={[34, 58, 132, 112]} radius={18}>
        <Caption x={14} y={12} width={104} size={11} tone="accent" bold>{t`Up next`}</Caption>
        {tasks.map(({ title, hue }, row) => (
          <Box key={title} at={[14, 36 + row * 22, 104, 16]}>
            <Box at={[0, 1, 3, 14]} radius={2} fill={hue} />
            <Caption x={10} y={0} width={94} size={11}>
              {title}
            </Caption>
          </Box>
        ))}
      </Card>
      <Box at={[212, 74, 76, 76]} radius={38} fill={color.accent} style={{ boxShadow: SHADOW.floating }}>
        <CalendarCheck size={13} color={color.onAccent} />
        <Words size={20} tone="onAccent" bold>
          {localDigits(2)}
        </Words>
        <Words size={8} tone="onAccent" bold>{t`Due today`}</Words>
      </Box>
    </>
  );
}
