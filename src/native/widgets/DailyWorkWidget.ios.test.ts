import { runInNewContext } from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';

import { palettes } from '../../ui/tokens';
import { DailyWorkWidget } from './DailyWorkWidget.ios';

const PROPS = {
  heading: 'Work of the day',
  title: 'Testberg',
  byline: 'Anna Muster, 1790',
  url: 'swissart://work/nb-1',
  imageUri: 'file:///app-group/nb-1.jpg',
};

function createNode(type, props) {
  return { type, props };
}

/** A subset of the widget extension's globals. The extension can draw each of these components. */
const WIDGET_GLOBALS = {
  ...modifiers,
  HStack: 'HStack',
  Image: 'Image',
  Text: 'Text',
  VStack: 'VStack',
  _jsx: createNode,
  _jsxs: createNode,
  _jsxDEV: createNode,
  _jsxFileName: 'widget',
};

function findNodes(node, type) {
  if (node?.type === type) return [node];
  return [node?.props?.children ?? []].flat().flatMap((child) => findNodes(child, type));
}

function getTexts(root) {
  return findNodes(root, 'Text')
    .map((node) => node.props.children)
    .filter(Boolean);
}

describe.each(['systemSmall', 'systemMedium'])('%s', (widgetFamily) => {
  /** Evaluates Babel's string in an isolated context, where a module-level reference throws. */
  function renderWidget(props, colorScheme = 'light') {
    const renderLayout = runInNewContext(`(${DailyWorkWidget})`, WIDGET_GLOBALS);
    return renderLayout(props, { widgetFamily, colorScheme });
  }

  it('shows the title and the byline', () => {
    expect(getTexts(renderWidget(PROPS)).slice(-2)).toEqual([PROPS.title, PROPS.byline]);
  });

  it('fits the image without distortion', () => {
    const [image] = findNodes(renderWidget(PROPS), 'Image');

    expect(image.props.uiImage).toBe(PROPS.imageUri);
    expect(image.props.modifiers).toContainEqual(modifiers.resizable());
    expect(image.props.modifiers).toContainEqual(modifiers.aspectRatio({ contentMode: 'fit' }));
  });

  it('omits the image when imageUri is empty', () => {
    expect(findNodes(renderWidget({ ...PROPS, imageUri: '' }), 'Image')).toEqual([]);
  });

  it('opens the link on a tap', () => {
    expect(renderWidget(PROPS).props.modifiers).toContainEqual(modifiers.widgetURL(PROPS.url));
  });

  it('shows "Open the app" for empty props', () => {
    expect(getTexts(renderWidget({}))).toEqual(['Open the app']);
  });

  it.each([
    ['light', PROPS],
    ['dark', {}],
  ])('has the %s container background that iOS 17 requires', (colorScheme, props) => {
    const root = renderWidget(props, colorScheme);

    const { background } = palettes[colorScheme];
    expect(root.props.modifiers).toContainEqual(
      modifiers.containerBackground(background, 'widget'),
    );
  });

  it.each(['light', 'dark'])('uses the text colours of the %s palette', (colorScheme) => {
    const [title, byline] = findNodes(renderWidget(PROPS, colorScheme), 'Text').slice(-2);

    const { textPrimary, textSecondary } = palettes[colorScheme];
    expect(title.props.modifiers).toContainEqual(modifiers.foregroundStyle(textPrimary));
    expect(byline.props.modifiers).toContainEqual(modifiers.foregroundStyle(textSecondary));
  });
});
