import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Bar, Box, Caption, Card, Note, Stroke } from '@/components/drawing/shapes';
import { useTheme } from '@/ui/theme';
import { SHADOW } from '@/ui/tokens';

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
      <Note x={300} y={166} icon={UserPlus}>{t`Invite sent`}</Note>
    </>
  );
}
