import { clamp } from '../scene/clamp';

/**
 * One direction of scrolling. The scroller holds only a stretch of the whole, starting at `origin`, because layout
 * engines lose precision past some millions of pixels. The stretch moves when the screen nears one of its ends.
 */
export class ScrollAxis {
  /** Of the screen's leading edge, from the start of the whole. */
  position = 0;
  origin = 0;
  /** How much the screen shows. */
  screen = 0;
  private extent = 0;

  constructor(private readonly limit: number) {}

  /** The length of the scroller's content. */
  get size(): number {
    return Math.min(this.extent, this.limit);
  }

  /** The scroller's own offset. */
  get offset(): number {
    return this.position - this.origin;
  }

  /** Whether the screen, put there, would be well inside the stretch. */
  holds(position: number): boolean {
    const margin = this.limit / 8;
    const end = this.origin + this.size;
    const roomBefore = this.origin === 0 || position - this.origin >= margin;
    return end <= this.extent && roomBefore && (end === this.extent || end - position - this.screen >= margin);
  }

  moveTo(position: number, extent = this.extent): void {
    this.extent = extent;
    this.position = clamp(position, 0, extent - this.screen);
    if (!this.holds(this.position))
      this.origin = clamp(Math.round(this.position - this.size / 2), 0, extent - this.size);
  }
}
