import { buildWork } from '../../../../test/builders/catalogueBuilders';
import { createI18n } from '../../../i18n/createI18n';
import messages from '../../../i18n/locales/en/lookClosely.json';
import { listPrompts } from './prompts';

const { t } = createI18n('en');

describe('listPrompts', () => {
  it.each([
    ['photograph', { kind: 'photo', themes: ['mountains'] }],
    ['landscape', { themes: ['waterfalls'] }],
    ['landscape', { themes: ['lakes', 'mountains', 'towns'] }],
    ['town', { themes: ['churches'] }],
    ['town', { themes: ['rivers', 'towns'] }],
    ['people', { themes: ['ruralLife', 'costume'] }],
    ['people', { themes: ['mythology'] }],
    ['landscape', { themes: ['gardens'] }],
    ['general', { themes: ['stillLife'] }],
    ['general', { themes: ['animals'] }],
    ['general', { themes: [] }],
  ])('returns the %s set for %j', (promptSet, fields) => {
    const prompts = listPrompts(buildWork(fields), undefined, t);

    expect(prompts).toEqual(Object.values(messages.prompts[promptSet]));
  });

  it('returns detailPrompt as the third of five prompts', () => {
    const prompts = listPrompts(buildWork(), 'Count the towers.', t);

    expect(prompts).toHaveLength(5);
    expect(prompts[2]).toBe('Count the towers.');
  });
});
