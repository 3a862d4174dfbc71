import type { Printout } from '@team-gantt/core/print/pages';

export interface Printer {
  /** Browsers open their print dialog, which can save a PDF. Phones make a PDF and open the share sheet, which can print. */
  print(printout: Printout, language: string): Promise<void>;
  /** Drops what `print` left behind. Browsers do not say reliably when they have finished reading it. */
  tidy(): void;
}
