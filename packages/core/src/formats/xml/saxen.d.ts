/** The package has no types. These are the parts in use. */
declare module 'saxen' {
  export class Parser {
    /** `attributes` is good only during the call, and leaves entities as they are written. */
    on(event: 'openTag', listener: (name: string, attributes: () => Record<string, string>) => void): void;
    on(event: 'closeTag' | 'text' | 'cdata' | 'attention', listener: (text: string) => void): void;
    on(event: 'error' | 'warn', listener: (error: Error) => void): void;
    write(xml: string): this;
    end(): void;
  }
}
