import { msg } from '@lingui/core/macro';
import { ganttCsv } from '@team-gantt/core/formats/export/gantt-csv';
import { projectXml } from '@team-gantt/core/formats/mspdi/write-project';
import { flatten } from '@team-gantt/core/state/nodes';
import FileCode from 'lucide-react-native/icons/file-code';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Printer from 'lucide-react-native/icons/printer';
import { loadRegion } from '@/data/holidays';
import { nameIn } from '@/data/people';
import { calendarOf } from '@/data/schedule';
import { saveFile } from '@/platform/save-file';
import { deferred } from '@/ui/deferred';
import { saveConversations } from './conversations';
import type { ExportFormat, Exporting } from './format';

function* encoded(pieces: Iterable<string>): Generator<Uint8Array> {
  const encoder = new TextEncoder();
  for (const piece of pieces) yield encoder.encode(piece);
}

const saveText = ({ job, fileName }: Exporting, extension: string, mime: string, pieces: Iterable<string>) =>
  saveFile({ name: `${fileName}.${extension}`, mime }, job.paced(encoded(pieces)));

/** In the sheet's order. The first is chosen at the start. */
export const FORMATS: readonly [ExportFormat, ...ExportFormat[]] = [
  {
    name: msg`Gantt CSV`,
    about: msg`Titles, dates, progress and assignees, for Excel or any spreadsheet`,
    icon: FileSpreadsheet,
    save(exporting) {
      const { project, tree } = exporting;
      return saveText(
        exporting,
        'csv',
        'text/csv',
        ganttCsv(flatten(tree.roots), (userId) => nameIn(project, userId)),
      );
    },
  },
  {
    name: msg`PDF or print`,
    about: msg`The chart on pages, to hand out`,
    icon: Printer,
    sheet: deferred(() => import('@/components/pdf/PdfSheet')),
  },
  {
    name: msg`MS Project XML`,
    about: msg`The whole plan with its subtasks and links, for other planners`,
    icon: FileCode,
    async save(exporting) {
      const { project, tree } = exporting;
      // As on the chart, holidays that cannot be loaded count as working days.
      if (project.holidayRegion !== null) await loadRegion(project.holidayRegion).catch(() => undefined);
      await saveText(exporting, 'xml', 'application/xml', projectXml(project, tree, calendarOf(project)));
    },
  },
  {
    name: msg`Conversations`,
    about: msg`Your chats and the tasks’ comments as text, with their files, in a zip`,
    icon: MessagesSquare,
    save: saveConversations,
  },
];
