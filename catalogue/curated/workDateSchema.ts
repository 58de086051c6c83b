import { type } from 'arktype';

import { DATE_QUALIFIERS } from '../../src/domain/catalogue/workDate';

const partialDateSchema = type({
  year: 'number.integer',
  'month?': '1 <= number.integer <= 12',
  'day?': '1 <= number.integer <= 31',
});

export const workDateSchema = partialDateSchema
  .merge({ 'end?': partialDateSchema, 'qualifier?': type.enumerated(...DATE_QUALIFIERS) })
  .onDeepUndeclaredKey('reject');
