import { Parser } from 'saxen';

export interface XmlElement {
  /** The last segment of the tag name: `Ortsbild` for `ns0:ISOS_V2.ISOSBase.Ortsbild`. */
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
}

/** Called with each complete record, by the record's element name. */
export type RecordHandlers = Record<string, (record: XmlElement) => void>;

interface XmlRecordParser {
  writeChunk(xml: string): void;
  endDocument(): void;
}

const MAX_DEPTH = 100;
const MAX_FIELD_LENGTH = 2000;
const MAX_RECORD_COUNT = 20_000;
const MAX_ELEMENTS_PER_RECORD = 200_000;
/** saxen rescans an unfinished tag, text or comment on each write, which takes quadratic time. */
const MAX_CHARACTERS_BETWEEN_TAGS = 500_000;

function assertWithinLimit(description: string, value: number, limit: number): void {
  if (value > limit) throw new Error(`XML ${description} exceeds the limit of ${limit}`);
}

function getLocalName(tagName: string): string {
  return tagName.slice(Math.max(tagName.lastIndexOf('.'), tagName.lastIndexOf(':')) + 1);
}

/**
 * Parses INTERLIS XML in chunks, holding one record in memory at a time. A record is an element
 * with a `TID` attribute and a name in `handlers`; everything outside records is ignored.
 */
export function createXmlRecordParser(handlers: RecordHandlers): XmlRecordParser {
  const parser = new Parser();
  const openElements: XmlElement[] = [];
  let depth = 0;
  let recordCount = 0;
  let elementCount = 0;
  let pendingLength = 0;

  function appendText(text: string): void {
    const element = openElements.at(-1);
    if (element) element.text += text;
  }

  parser.on('text', (text, decodeEntities) => appendText(decodeEntities(text)));
  parser.on('cdata', appendText);

  parser.on('openTag', (tagName, getAttributes) => {
    assertWithinLimit('depth', ++depth, MAX_DEPTH);
    pendingLength = 0;
    const name = getLocalName(tagName);
    const parent = openElements.at(-1);
    if (!parent && !(Object.hasOwn(handlers, name) && getAttributes().TID)) return;

    assertWithinLimit('element count of a record', ++elementCount, MAX_ELEMENTS_PER_RECORD);
    const element: XmlElement = { name, attributes: getAttributes(), text: '', children: [] };
    parent?.children.push(element);
    openElements.push(element);
  });

  parser.on('closeTag', () => {
    depth--;
    const element = openElements.pop();
    if (!element || openElements.length > 0) return;

    assertWithinLimit('record count', ++recordCount, MAX_RECORD_COUNT);
    elementCount = 0;
    handlers[element.name]?.(element);
  });

  return {
    writeChunk(xml) {
      pendingLength += xml.length;
      parser.write(xml);
      assertWithinLimit('character count between tags', pendingLength, MAX_CHARACTERS_BETWEEN_TAGS);
    },
    endDocument: () => parser.end(),
  };
}

/** Returns the descendants named `name` that are nearest to `root`, in document order. */
export function findElements(root: XmlElement | undefined, name: string): XmlElement[] {
  let level = root?.children ?? [];
  while (level.length > 0) {
    const matches = level.filter((element) => element.name === name);
    if (matches.length > 0) return matches;
    level = level.flatMap((element) => element.children);
  }
  return [];
}

/**
 * Returns the text of the nearest descendant named `name`, with white space collapsed. Returns ''
 * when it is absent or exceeds `MAX_FIELD_LENGTH`, so that only its own record is affected.
 */
export function findText(root: XmlElement | undefined, name: string): string {
  const [element] = findElements(root, name);
  const text = element?.text.replace(/\s+/g, ' ').trim() ?? '';
  return text.length <= MAX_FIELD_LENGTH ? text : '';
}
