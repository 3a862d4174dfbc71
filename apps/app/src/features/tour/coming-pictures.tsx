import { useLingui } from '@lingui/react/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import { Bar, Box, Caption, Card, Stroke, Words } from '@/components/drawing/shapes';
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
          {2}
        </Words>
        <Words size={8} tone="onAccent" bold>{t`Due today`}</Words>
      </Box>
    </>
  );
}

function Member({ x, y, hue, joined }: { x: number; y: number; hue: string; joined?: boolean }) {
  const { color } = useTheme();
  const ring = { borderWidth: 2, borderColor: color.raised };
  return (
    <>
      <Box at={[x, y, 44, 44]} radius={22} fill={hue} style={{ ...ring, boxShadow: SHADOW.floating }}>
        <User size={20} color={color.onAccent} />
      </Box>
      {joined && (
        <Box at={[x + 28, y + 28, 18, 18]} radius={9} fill={color.accent} style={ring}>
          <Check size={9} strokeWidth={4} color={color.onAccent} />
        </Box>
      )}
    </>
  );
}

export function SharingPicture() {
  const { t } = useLingui();
  const { color, project } = useTheme();
  return (
    <>
      <Stroke dashed hue={color.accent} path="M42 56Q42 110 84 110M278 66Q278 110 236 110M96 186Q140 186 140 156" />
      <Card at={[84, 58, 152, 100]}>
        <Box at={[14, 16, 8, 8]} radius={2.5} fill={project.blue} />
        <Caption x={28} y={12} size={11} bold>{t`Website`}</Caption>
        <Bar at={[14, 36, 54, 14]} hue={project.blue} done={1} />
        <Bar at={[48, 55, 62, 14]} hue={project.blue} done={0.4} />
        <Bar at={[86, 74, 50, 14]} hue={project.blue} />
      </Card>
      <Member x={20} y={14} hue={project.green} joined />
      <Member x={256} y={24} hue={project.purple} joined />
      <Member x={52} y={164} hue={project.amber} />
      <Card at={[190, 166, 110, 32]} radius={16} style={{ flexDirection: 'row', gap: 6 }}>
        <MessageCircle size={13} color={color.accent} />
        <Words bold>{t`Looks good!`}</Words>
      </Card>
    </>
  );
}
