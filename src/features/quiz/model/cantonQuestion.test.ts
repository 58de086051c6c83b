import topology from 'swiss-maps/2026/ch-combined.json';
import { neighbors } from 'topojson-client';

import { buildWorkDetail } from '../../../../test/builders/catalogueBuilders';
import { createRandomFunctions } from '../../../../test/builders/quizArbitraries';
import { CANTON_CODES } from '../../../domain/catalogue/canton';
import { buildCantonQuestion } from './cantonQuestion';

/** The id of a geometry is the canton's federal number, which starts at 1. */
const CODES_IN_FEDERAL_ORDER =
  'ZH BE LU UR SZ OW NW GL ZG FR SO BS BL SH AR AI SG GR AG TG TI VD VS NE GE JU'.split(' ');

function listBorderingCantons(canton) {
  const { geometries } = topology.objects.cantons;
  const codes = geometries.map(({ id }) => CODES_IN_FEDERAL_ORDER[id - 1]);
  return neighbors(geometries)[codes.indexOf(canton)].map((index) => codes[index]);
}

function buildQuestions(canton) {
  const work = buildWorkDetail({ canton });
  return createRandomFunctions(30).map((random) => buildCantonQuestion(work, random));
}

describe('buildCantonQuestion', () => {
  it.each(CANTON_CODES)('has four distinct options for %s', (canton) => {
    const [{ options }] = buildQuestions(canton);

    expect(new Set(options).size).toBe(4);
  });

  it.each(CANTON_CODES)('offers no canton that borders %s on the official map', (canton) => {
    const offeredCantons = buildQuestions(canton).flatMap(({ options }) => options);

    expect(listBorderingCantons(canton).filter((code) => offeredCantons.includes(code))).toEqual(
      [],
    );
  });

  it('returns null for a work without a canton', () => {
    const [question] = buildQuestions(null);

    expect(question).toBeNull();
  });
});
