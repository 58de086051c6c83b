import { screen } from '@testing-library/react-native';

import { buildWork } from '../builders/catalogueBuilders';
import { createFakeServices } from '../fakes/createFakeServices';
import { pressControl, renderApp } from '../renderApp';

const WORKS = [
  buildWork({ id: 'nb-1', title: 'Blatt BE blau', canton: 'BE', colour: 'blue', bundled: true }),
  buildWork({ id: 'nb-2', title: 'Blatt BE grün', canton: 'BE', colour: 'green' }),
  buildWork({ id: 'nb-3', title: 'Blatt ZH blau', canton: 'ZH', colour: 'blue' }),
];

async function filterByBernAndBlue() {
  await renderApp({ services: createFakeServices({ works: WORKS }), link: 'explore' });
  await pressControl('Canton');
  await pressControl('Bern, 2 works', 'radio');
  await pressControl('Colour');
  await pressControl('Blue, 1 work', 'radio');
  await screen.findByText('1 work');
}

function getResultTitles() {
  return screen.getAllByText(/^Blatt/).map((title) => title.props.children);
}

it('lists only works with canton Bern and colour blue under both filters', async () => {
  await filterByBernAndBlue();

  expect(getResultTitles()).toEqual(['Blatt BE blau']);
});

it('restores the full list when the filters are cleared', async () => {
  await filterByBernAndBlue();

  await pressControl('Clear filter Bern');
  await pressControl('Clear filter Blue');

  await screen.findByText('3 works');
  expect(getResultTitles()).toHaveLength(WORKS.length);
});
