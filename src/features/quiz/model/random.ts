import type { OptionSet } from './question';

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomFunction = () => number;

export function getRandomIndex(length: number, random: RandomFunction): number {
  return Math.floor(random() * length);
}

export function shuffleItems<Item>(items: Iterable<Item>, random: RandomFunction): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items) {
    shuffledItems.splice(getRandomIndex(shuffledItems.length + 1, random), 0, item);
  }
  return shuffledItems;
}

export function shuffleOptions<Option>(
  correctOption: Option,
  distractors: Option[],
  random: RandomFunction,
): OptionSet<Option> {
  const options = shuffleItems([correctOption, ...distractors], random);
  return { options, correctIndex: options.indexOf(correctOption) };
}
