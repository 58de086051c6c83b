import { createXmlRecordParser, findText } from './xmlRecordParser';

function parseNames(chunks: string[]) {
  const names: string[] = [];
  const parser = createXmlRecordParser({ Site: (site) => names.push(findText(site, 'name')) });
  for (const chunk of chunks) parser.writeChunk(chunk);
  parser.endDocument();
  return names;
}

describe('createXmlRecordParser', () => {
  it.each([
    ['a model prefix', '<M.Base.Site TID="1"><name>A B</name></M.Base.Site>'],
    ['a namespace prefix', '<ns0:M.Site TID="1"><ns0:name>A B</ns0:name></ns0:M.Site>'],
    ['an entity', '<Site TID="1"><name>A&#32;B</name></Site>'],
    ['a CDATA section', '<Site TID="1"><name><![CDATA[A B]]></name></Site>'],
    ['CRLF line breaks', '<Site TID="1"><name>\r\n  A\r\n  B\r\n</name></Site>'],
    [
      'a deeper element of the same name',
      '<Site TID="1"><x><name>C</name></x><name>A B</name></Site>',
    ],
  ])('reads a record with %s', (_description, xml) => {
    expect(parseNames([`<root>${xml}</root>`])).toEqual(['A B']);
  });

  it('reads a document that arrives one character at a time', () => {
    const xml = '<root><Site TID="1"><name>A &amp; B</name></Site></root>';

    expect(parseNames([...xml])).toEqual(['A & B']);
  });

  it('ignores a reference that has the name of a record', () => {
    expect(parseNames(['<root><Site REF="1"/></root>'])).toEqual([]);
  });

  it('rejects an incomplete document', () => {
    expect(() => parseNames(['<root><Site TID="1"/>'])).toThrow('unexpected end of file');
  });

  it.each([
    ['depth', '<a>'.repeat(101)],
    ['record count', '<Site TID="1"/>'.repeat(20_001)],
    ['element count of a record', `<Site TID="1">${'<a/>'.repeat(200_000)}`],
    ['character count between tags', `<!--${'a'.repeat(500_000)}`],
  ])('rejects a document past the limit on its %s', (limitName, xml) => {
    expect(() => parseNames(['<root>', xml])).toThrow(`XML ${limitName} exceeds the limit`);
  });
});
