import { useLingui } from '@lingui/react/macro';
import type { Attachment } from '@team-gantt/core/model/posts';
import { useState } from 'react';
import { View } from 'react-native';
import { useUploadStatus } from '@/data/attachments/uploads';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { Picture } from './Picture';
import { UploadMark } from './UploadMark';
import { Viewer } from './Viewer';

interface Props {
  projectId: string;
  pictures: readonly Attachment[];
  onLongPress?: () => void;
}

/** How many go in each row: threes, with twos at the top in place of one left alone. */
function rowsOf(pictures: readonly Attachment[]): Attachment[][] {
  if (pictures.length === 3) return [pictures.slice(0, 1), pictures.slice(1)];
  const rows = [];
  for (const rest = [...pictures]; rest.length > 0;) rows.push(rest.splice(0, rest.length % 3 === 0 ? 3 : 2));
  return rows;
}

/** Known before the picture has loaded, so that a thread never jumps. Very tall or wide ones are cropped. */
const ratioOf = ({ width = 4, height = 3 }: Attachment, least: number) =>
  Math.min(2.5, Math.max(least, width / height));

type TileProps = Omit<Props, 'pictures'> & { picture: Attachment; ratio: number; onPress: () => void };

function Tile({ projectId, picture, ratio, ...presses }: TileProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const { id, name } = picture;
  const upload = useUploadStatus(projectId, id);
  return (
    <Touchable filled aria-label={t`View ${name}`} {...presses} style={[styles.tile, { aspectRatio: ratio }]}>
      <Picture projectId={projectId} picture={picture} fit="cover" tint={color.muted} />
      {upload !== null && (
        <View style={styles.mark}>
          <UploadMark status={upload} color={color.onInverse} />
        </View>
      )}
    </Touchable>
  );
}

export function PictureGrid({ projectId, pictures, onLongPress }: Props) {
  const styles = useStyles();
  const [viewing, setViewing] = useState<string | null>(null);
  return (
    <View style={styles.grid}>
      {rowsOf(pictures).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((picture) => (
            <Tile
              key={picture.id}
              projectId={projectId}
              picture={picture}
              ratio={row.length > 1 ? 1 : ratioOf(picture, pictures.length > 1 ? 1.6 : 0.8)}
              onPress={() => setViewing(picture.id)}
              onLongPress={onLongPress}
            />
          ))}
        </View>
      ))}
      {viewing && (
        <Viewer projectId={projectId} pictures={pictures} firstId={viewing} onClose={() => setViewing(null)} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  grid: { gap: 2, overflow: 'hidden', borderRadius: RADIUS.card, borderWidth: 1, borderColor: color.line },
  row: { flexDirection: 'row', gap: 2 },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: color.sunken },
  mark: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: color.inverse,
    opacity: 0.85,
  },
}));
