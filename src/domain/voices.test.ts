import { buildVoice } from '../../test/fakes/fakeSpeech';
import { findWorkingVoice, listUsableVoices, selectVoices } from './voices';

describe('selectVoices', () => {
  it.each(['de', 'de-CH', 'DE_de'])('matches the tag %s by its primary subtag', (languageTag) => {
    const voice = buildVoice({ languageTag });

    expect(selectVoices([voice], {})).toEqual({ de: [voice], en: [], fr: [], it: [] });
  });

  it.each(['en-gb-x-gba-network', 'com.apple.speech.synthesis.voice.Bells'])(
    'excludes %s even when it is the stored voice',
    (id) => {
      expect(selectVoices([buildVoice({ id })], { en: id }).en).toEqual([]);
    },
  );

  it.each([
    [{ id: 'en-gb-x-gba-local' }, { id: 'a', isEnhanced: true, isLocal: false }],
    [{ id: 'b', isEnhanced: true }, { id: 'a' }],
    [
      { id: 'b', languageTag: 'en-GB' },
      { id: 'a', languageTag: 'en-AU' },
    ],
    [{ id: 'com.apple.voice.compact.en-GB.Daniel' }, { id: 'com.apple.eloquence.en-GB.Eddy' }],
  ])('ranks %j above %j', (preferred, other) => {
    expect(listUsableVoices([buildVoice(other), buildVoice(preferred)], 'en')).toMatchObject([
      preferred,
      other,
    ]);
  });

  it.each([
    ['omits a voice that is not known to be local', null, ['local']],
    ['includes only the chosen one of those voices', 'b', ['b', 'local']],
  ])('%s', (_, storedId, expectedIds) => {
    const voices = ['a', 'b', 'local'].map((id) => buildVoice({ id, isLocal: id === 'local' }));

    expect(selectVoices(voices, { en: storedId }).en.map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each([
    ['b', ['b', 'a']],
    ['removed', ['a', 'b']],
  ])('with the stored id %s returns %j', (storedId, expectedIds) => {
    const voices = selectVoices([buildVoice({ id: 'a' }), buildVoice({ id: 'b' })], {
      en: storedId,
    });

    expect(voices.en.map((voice) => voice.id)).toEqual(expectedIds);
  });
});

describe('findWorkingVoice', () => {
  const candidates = [
    buildVoice({ id: 'gb-1' }),
    buildVoice({ id: 'gb-2' }),
    buildVoice({ id: 'gb-3' }),
    buildVoice({ id: 'us-1', languageTag: 'en-US' }),
  ];

  it.each([
    ['the first candidate', [], 'gb-1'],
    ['a voice of another region after a failure', ['gb-1'], 'us-1'],
    ['the next candidate when every region has failed', ['gb-1', 'us-1'], 'gb-2'],
  ])('returns %s', (_, failedVoiceIds, expectedId) => {
    expect(findWorkingVoice(candidates, failedVoiceIds).id).toBe(expectedId);
  });

  it('returns null after three failures', () => {
    expect(findWorkingVoice(candidates, ['gb-1', 'us-1', 'gb-2'])).toBeNull();
  });
});
