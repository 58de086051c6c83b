import { getWebHost, isWebUrl } from './webUrl';

describe('isWebUrl', () => {
  it.each(['https://museum.example', 'HTTP://museum.example/a?b'])('accepts %s', (url) => {
    expect(isWebUrl(url)).toBe(true);
  });

  it.each([
    'javascript:alert(1)',
    'tel:123',
    'intent://museum.example',
    'file:///https://museum.example',
    'museum.example',
    'https://',
  ])('rejects %s', (url) => {
    expect(isWebUrl(url)).toBe(false);
  });
});

describe('getWebHost', () => {
  it.each([
    ['https://www.museum.example/visit', 'museum.example'],
    ['http://shop.museum.example?a=b', 'shop.museum.example'],
    ['tel:123', null],
  ])('converts %s to %s', (url, expectedHost) => {
    expect(getWebHost(url)).toBe(expectedHost);
  });
});
