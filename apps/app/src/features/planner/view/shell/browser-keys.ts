import { isImeKey } from '@/ui/keys';
import type { Chart } from '../../chart';
import { runCommand, type CommandName } from '../../input/commands';
import { commandFor } from '../../input/keys';
import type { Pointer } from '../../input/pointer';

/** These work wherever the focus is on the Planner, short of a text field. The others need it on the timeline. */
const ANYWHERE = new Set<CommandName>(['undo', 'redo', 'keys', 'search']);

export function listenToKeys(chart: Chart, pointer: Pointer, timeline: HTMLElement, signal: AbortSignal): void {
  function onKeyDown(event: KeyboardEvent) {
    const { target } = event;
    if (event.defaultPrevented || isImeKey(event) || !(target instanceof Element)) return;
    if (pointer.isHolding) {
      if (event.key === 'Escape') pointer.cancel();
      return;
    }
    const name = commandFor(event);
    const covered = timeline.clientWidth === 0 || document.querySelector('dialog[open]');
    if (!name || covered || target.closest('input, textarea')) return;
    if (target !== timeline && target !== document.body && !ANYWHERE.has(name)) return;
    // Alt with an arrow would otherwise leave the page, and Ctrl D would bookmark it.
    if (runCommand(chart, name) || event.altKey || name === 'duplicate') event.preventDefault();
  }
  document.addEventListener('keydown', onKeyDown, { signal });

  // The selection is what shows the focus, so tabbing in selects a row.
  const onFocus = () => {
    if (timeline.matches(':focus-visible') && !chart.selectedRow) runCommand(chart, 'next');
  };
  timeline.addEventListener('focus', onFocus, { signal });
}
