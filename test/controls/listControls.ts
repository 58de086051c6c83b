import { screen } from '@testing-library/react-native';

function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Returns the matching texts in visual order. FlashList moves cells without reordering the tree. */
export function getListedTexts(pattern: RegExp) {
  return screen
    .getAllByText(pattern)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((text) => text.props.children);
}
