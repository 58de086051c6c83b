// saxen publishes no types. These cover the part that the app calls.
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      listener: (tagName: string, getAttributes: () => Record<string, string>) => void,
    ): this;
    on(event: 'closeTag', listener: () => void): this;
    on(
      event: 'text',
      listener: (text: string, decodeEntities: (text: string) => string) => void,
    ): this;
    on(event: 'cdata', listener: (text: string) => void): this;
    /** Throws on malformed XML. */
    write(xml: string): this;
    /** Throws when the document is incomplete. */
    end(): void;
  }
}
