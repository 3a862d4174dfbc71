/** A project's chart as pages of HTML and SVG, for a print engine to turn into a PDF. They load nothing and run nothing. */
import { arrowsByBand, drawArrows, type Arrow } from './arrows';
import { drawAxis } from './axis';
import type { PrintContent } from './content';
import { FOOTER_HEIGHT, MARGIN, MAX_PAGES, pageAt, pageCount, TITLE_HEIGHT, type Layout, type Page } from './layout';
import { label, markup, rect, type Markup } from './markup';
import { drawRows } from './rows';
import { pageHeight, styleSheet, type PrintColors } from './style';

export interface Printout {
  name: string;
  /** Of the paper, in points. */
  width: number;
  height: number;
  css: string;
  body: string;
}

const SUBTITLE_WIDTH = 170;
const NOTE_WIDTH = 90;
const SWATCH = 12;

function drawFooter({ layout, number }: Page, holidays: readonly string[], { words, path }: PrintContent) {
  const line = { y: layout.height - MARGIN - FOOTER_HEIGHT + 6, height: FOOTER_HEIGHT - 6 };
  const swatchAt = (x: number) => ({ x, y: line.y + line.height / 2 - 3.5, width: SWATCH - 4, height: 7 });
  let x = layout.width - MARGIN - NOTE_WIDTH;
  const shapes: Markup[] = [];
  const labels = [label({ ...line, x, width: NOTE_WIDTH }, words.page(number, pageCount(layout)), 'small last')];
  if (path) {
    x -= NOTE_WIDTH;
    shapes.push(rect(swatchAt(x), 'bar critical', 2));
    labels.push(label({ ...line, x: x + SWATCH, width: NOTE_WIDTH - SWATCH }, words.critical, 'small'));
  }
  if (holidays.length > 0) {
    shapes.push(rect(swatchAt(MARGIN), 'holiday'));
    labels.push(
      label({ ...line, x: MARGIN + SWATCH, width: x - MARGIN - 2 * SWATCH }, holidays.join(' · '), 'small long'),
    );
  }
  return { shapes, labels };
}

function drawPage(page: Page, arrows: readonly Arrow[], content: PrintContent): Markup {
  const { layout, body } = page;
  const axis = drawAxis(page, content);
  const rows = drawRows(page, content);
  const footer = drawFooter(page, axis.holidays, content);
  const heading = { y: MARGIN - 4, height: TITLE_HEIGHT - 4 };
  const split = layout.width - MARGIN - SUBTITLE_WIDTH;
  // The inner drawing clips the bars and arrows.
  const { x, y, width, height } = body;
  return markup`<section class="page" dir="${content.words.direction ?? 'ltr'}"><svg viewBox="0 0 ${layout.width} ${pageHeight(layout)}">${[
    axis.shapes,
    rows.rules,
    footer.shapes,
    markup`<svg x="${x}" y="${y}" width="${width}" height="${height}" viewBox="${x} ${y} ${width} ${height}">`,
    drawArrows(page, arrows),
    rows.bars,
  ]}</svg></svg>${[
    label({ ...heading, x: MARGIN, width: split - MARGIN }, content.project.name, 'title'),
    label({ ...heading, x: split, width: SUBTITLE_WIDTH }, content.words.subtitle, 'small last'),
    axis.labels,
    rows.labels,
    footer.labels,
  ]}</section>`;
}

/** Null when there is no page, or more than `MAX_PAGES`. */
export function printChart(layout: Layout, content: PrintContent, colors: PrintColors): Printout | null {
  if (pageCount(layout) === 0 || pageCount(layout) > MAX_PAGES) return null;
  const pages = arrowsByBand(layout, content.calendar).map((arrows, band) =>
    Array.from({ length: layout.across }, (_, column) => drawPage(pageAt(layout, band, column), arrows, content)),
  );
  const { width, height } = layout;
  return { name: content.project.name, width, height, css: styleSheet(layout, colors), body: markup`${pages}`.text };
}

/** The printout as a file of its own. */
export function asDocument({ name, css, body }: Printout, language: string): string {
  const head = markup`<!doctype html><html lang="${language}"><meta charset="utf-8"><title>${name}</title>`.text;
  return `${head}<style>body { margin: 0 }${css}</style><body>${body}</body></html>`;
}
