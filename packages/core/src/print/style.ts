import { MARGIN, type Layout } from './layout';

export type PrintColors = Record<
  'bar' | 'text' | 'muted' | 'line' | 'sunken' | 'arrow' | 'accent' | 'late' | 'dueTint',
  string
>;

/** A page is a little shorter than its paper, so that rounding in a print engine cannot spill it onto another. */
export const pageHeight = (layout: Layout): number => layout.height - MARGIN / 2;

/** Colour is given to shapes alone, since browsers leave out backgrounds unless asked. */
export const styleSheet = (layout: Layout, color: PrintColors): string => `
@page { size: ${layout.width}pt ${layout.height}pt; margin: 0 }
.page { position: relative; overflow: hidden; width: ${layout.width}pt; height: ${pageHeight(layout)}pt; break-inside: avoid;
  color: ${color.text}; font: 8pt/1.5 system-ui, sans-serif; text-rendering: geometricPrecision;
  -webkit-text-size-adjust: none; text-size-adjust: none }
.page + .page { break-before: page; page-break-before: always }
.page > svg { position: absolute; width: 100%; height: 100% }
.page .label { position: absolute; display: flex; align-items: center }
.page span { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; text-align: left }
.page[dir=rtl] > svg { transform: scaleX(-1) }
.page[dir=rtl] span { text-align: right }
.page .title { font-size: 13pt; font-weight: 600 }
.page .strong { font-weight: 600 }
.page .small { font-size: 6.5pt; color: ${color.muted}; font-variant-numeric: tabular-nums }
.page .long { font-size: 6.5pt; line-height: 1.3 }
.page .long span { white-space: normal; overflow-wrap: anywhere; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2 }
.page .over span { padding: 0 1pt; line-height: 1.2; background: #fff }
.page .centred { justify-content: center; font-size: 6pt }
.page .last { justify-content: flex-end }
.page .off { fill: ${color.sunken} }
.page .holiday { fill: ${color.dueTint} }
.page .rule { stroke: ${color.line}; stroke-width: .5 }
.page .firm { stroke: ${color.arrow} }
.page .today { stroke: ${color.accent}; stroke-width: .6; stroke-dasharray: 1 2 }
.page .bar { fill: ${color.bar}; fill-opacity: .22 }
.page .done { fill: ${color.bar} }
.page .blank { fill: #fff }
.page .edge { stroke: ${color.bar}; stroke-width: .5 }
.page .critical { stroke: ${color.text}; stroke-width: 1.3 }
.page .sound { color: ${color.muted} }
.page .broken { color: ${color.late} }
.page .arrow { fill: none; stroke: currentColor; stroke-width: .6 }
.page .arrow.broken { stroke-dasharray: 2.5 1.5 }
.page .head { fill: currentColor }
`;
