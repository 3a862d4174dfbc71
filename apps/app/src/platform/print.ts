import { asDocument } from '@team-gantt/core/print/pages';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareNewFile } from './outgoing-files';
import type { Printer } from './print.types';

export const printer: Printer = {
  print: (printout, language) =>
    shareNewFile({ name: `${printout.name}.pdf`, mime: 'application/pdf' }, async (file) => {
      const { width, height } = printout;
      // Android would otherwise scale the words, and not their rows, by the system's font size.
      const { uri } = await printToFileAsync({ html: asDocument(printout, language), width, height, textZoom: 100 });
      await new File(uri).move(file);
    }),
  tidy: () => undefined,
};
