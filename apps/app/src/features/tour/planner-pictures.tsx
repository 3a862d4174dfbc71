import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { arrowPath, Bar, Box, Caption, Card, Note, Pill, Stroke, type At } from '@/components/drawing/shapes';
import { column, Week } from '@/components/drawing/Week';
import { ChevronForward } from '@/ui/arrows';
import { useTheme } from '@/ui/theme';
import { SHADOW } from '@/ui/tokens';

export function TimelinePicture() {
  const { t } = useLingui();
  const { color, project } = useTheme();
  return (
    <Week>
      <Stroke hue={color.arrow} path={arrowPath(80, 77, 94, 111) + arrowPath(176, 111, 190, 145)} />
      <Bar at={[22, 66, 58, 22]} hue={project.blue} done={1} title={t`Sketch`} />
      <Bar at={[94, 100, 82, 22]} hue={project.blue} done={0.45} title={t`Build`} />
      <Bar at={[190, 134, 104, 22]} hue={project.blue} title={t`Launch`} />
      <Bar at={[50, 168, 124, 22]} hue={project.green} done={0.4} title={t`Photo shoot`} />
      <Pill at={[182, 103, 64, 16]} fill={color.chip} tone="muted">
        {t`${plural(2, { one: '# day left', other: '# days left' })}`}
      </Pill>
    </Week>
  );
}

function EventChip({ at, children }: { at: At; children: string }) {
  const { color } = useTheme();
  return (
    <Box at={at} radius={5} fill={color.chip}>
      <Caption x={5} y={at[3] / 2 - 8} width={at[2] - 7} size={9}>
        {children}
      </Caption>
    </Box>
  );
}

export function CalendarPicture() {
  const { t } = useLingui();
  const { color, project } = useTheme();
  return (
    <Week holiday={7}>
      <EventChip at={[column(0) + 4, 60, 58, 18]}>{t`Dentist`}</EventChip>
      <EventChip at={[column(2) + 1, 60, 94, 18]}>{t`Site visit`}</EventChip>
      <EventChip at={[column(3) + 1, 81, 62, 18]}>{t`Workshop`}</EventChip>
      <Caption x={column(7) + 3} y={61} width={58} size={9} tone="due">{t`Holiday`}</Caption>
      <Box at={[16, 105, 288, 1]} fill={color.line} />
      <Bar at={[26, 118, 116, 22]} hue={project.blue} done={0.6} title={t`Build`} />
      <Bar at={[114, 150, 124, 22]} hue={project.green} title={t`Photo shoot`} />
      <Note x={314} y={180} icon={Lock}>{t`Only you`}</Note>
    </Week>
  );
}

function ProjectRow(props: { y: number; name: string; hue: string; span: [number, number]; open?: boolean }) {
  const { y, name, hue, span, open } = props;
  const { color } = useTheme();
  const Chevron = open ? ChevronDown : ChevronForward;
  const thickness = open ? 4 : 10;
  const [x, width] = span;
  return (
    <>
      <Box at={[24, y, 14, 16]}>
        <Chevron size={12} color={color.muted} />
      </Box>
      <Box at={[41, y + 4, 8, 8]} radius={2.5} fill={hue} />
      <Caption x={55} y={y} width={76} size={11} bold>
        {name}
      </Caption>
      <Box
        at={[x, y + 8 - thickness / 2, width, thickness]}
        radius={5}
        fill={`${hue}47`}
        style={{ overflow: 'hidden' }}
      >
        <Box at={[0, 0, width * 0.4, thickness]} fill={hue} />
      </Box>
    </>
  );
}

export function ProjectsPicture() {
  const { t } = useLingui();
  const { color, project } = useTheme();
  return (
    <>
      <Card at={[15, 12, 290, 196]} />
      <ProjectRow y={26} name={t`Website`} hue={project.blue} span={[136, 156]} open />
      {[t`Sketch`, t`Build`, t`Launch`].map((name, row) => (
        <Box key={name} at={[0, 52 + row * 26, 320, 16]}>
          <Caption x={55} y={0} width={76} tone="muted">
            {name}
          </Caption>
          <Bar at={[136 + row * 48, 0, 60, 16]} hue={project.blue} done={[1, 0.3, 0][row]} />
        </Box>
      ))}
      <Box at={[16, 133, 288, 1]} fill={color.line} />
      <ProjectRow y={144} name={t`Kitchen`} hue={project.green} span={[150, 96]} />
      <Box at={[16, 170, 288, 1]} fill={color.line} />
      <ProjectRow y={181} name={t`Festival`} hue={project.purple} span={[196, 96]} />
    </>
  );
}

export function TasksPicture() {
  const { t } = useLingui();
  const { color, project } = useTheme();
  const lifted = { boxShadow: `0 0 0 1.5px ${color.accent}, ${SHADOW.floating}` };
  return (
    <Week>
      <Bar at={[22, 68, 58, 22]} hue={color.late} done={0.5} title={t`Sketch`} />
      <Pill at={[102, 71, 82, 16]} fill={color.lateTint} tone="late">
        {t`${plural(1, { one: '# day overdue', other: '# days overdue' })}`}
      </Pill>
      <Box
        at={[50, 116, 92, 22]}
        radius={6}
        style={{ borderWidth: 1, borderStyle: 'dashed', borderColor: color.arrow }}
      />
      <Stroke hue={color.arrow} path={arrowPath(208, 125, 226, 181)} />
      <Bar at={[114, 113, 92, 24]} hue={project.blue} done={0.2} title={t`Build`} style={lifted} />
      <Bar at={[226, 170, 70, 22]} hue={project.blue} title={t`Launch`} />
      <Box at={[158, 120, 44, 44]} radius={22} fill={`${color.accent}33`}>
        <Box at={[8, 8, 28, 28]} radius={14} fill={color.accent}>
          <MoveHorizontal size={16} color={color.onAccent} />
        </Box>
      </Box>
    </Week>
  );
}
