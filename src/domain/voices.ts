import { parseLanguageTag, type Language } from './language';

export interface Voice {
  id: string;
  /** An empty string when the platform has no readable name for the voice. */
  name: string;
  /** BCP 47, such as `de-CH`. */
  languageTag: string;
  isEnhanced: boolean;
  /** True when the voice is known to synthesize on the device. */
  isLocal: boolean;
}

/** The voices that may speak each language, most preferred first. */
export type VoicesByLanguage = Record<Language, Voice[]>;

/** The regions that have a label, most preferred first. */
// prettier-ignore
const VOICE_REGIONS = [
  'CH', 'DE', 'FR', 'IT', 'GB', 'US', 'AT', 'BE', 'IE', 'CA', 'AU', 'ZA', 'IN', 'NG',
] as const;

type VoiceRegion = (typeof VOICE_REGIONS)[number];

/** Android does not flag the voices that send their text to a server. Google names them so. */
const NETWORK_VOICE_ID_PATTERN = /network/i;
/** Apple's sound effects, such as Bells and Zarvox, are listed as English voices. */
const NOVELTY_VOICE_ID_PATTERN = /^com\.apple\.speech\.synthesis\.voice\./;
/** Google's `-language` is an alias that the engine resolves; Eloquence voices sound robotic. */
const FALLBACK_VOICE_ID_PATTERN = /-language$|\.eloquence\./;

const MAX_FAILURES_PER_LANGUAGE = 3;

export function getVoiceRegion(voice: Voice): VoiceRegion | null {
  const subtags = voice.languageTag.toUpperCase().split(/[-_]/).slice(1);
  return VOICE_REGIONS.find((region) => subtags.includes(region)) ?? null;
}

function getRegionRank(voice: Voice): number {
  const region = getVoiceRegion(voice);
  return region ? VOICE_REGIONS.indexOf(region) : VOICE_REGIONS.length;
}

/** Sorts the voice that is the better default first. */
function compareVoices(first: Voice, second: Voice): number {
  return (
    Number(second.isLocal) - Number(first.isLocal) ||
    Number(FALLBACK_VOICE_ID_PATTERN.test(first.id)) -
      Number(FALLBACK_VOICE_ID_PATTERN.test(second.id)) ||
    Number(second.isEnhanced) - Number(first.isEnhanced) ||
    getRegionRank(first) - getRegionRank(second) ||
    // Android returns a set, whose order can change between calls.
    (first.id < second.id ? -1 : 1)
  );
}

/** Returns the voices that the user can choose for `language`, best first. */
export function listUsableVoices(voices: readonly Voice[], language: Language): Voice[] {
  return voices
    .filter((voice) => parseLanguageTag(voice.languageTag) === language)
    .filter(
      (voice) =>
        !NETWORK_VOICE_ID_PATTERN.test(voice.id) && !NOVELTY_VOICE_ID_PATTERN.test(voice.id),
    )
    .sort(compareVoices);
}

/**
 * Returns the user's choice, followed by the local voices: no other voice is ever a default or a
 * fallback. An id that is no longer usable is ignored.
 */
export function selectVoices(
  voices: readonly Voice[],
  storedVoiceIds: Partial<Record<Language, string | null>>,
): VoicesByLanguage {
  function listCandidates(language: Language): Voice[] {
    const usableVoices = listUsableVoices(voices, language);
    return [
      ...usableVoices.filter((voice) => voice.id === storedVoiceIds[language]),
      ...usableVoices.filter((voice) => voice.isLocal && voice.id !== storedVoiceIds[language]),
    ];
  }
  return {
    de: listCandidates('de'),
    en: listCandidates('en'),
    fr: listCandidates('fr'),
    it: listCandidates('it'),
  };
}

/** Returns the voice to try next among the `candidates` of one language, or null when none remains. */
export function findWorkingVoice(
  candidates: readonly Voice[],
  failedVoiceIds: readonly string[],
): Voice | null {
  const failedVoices = candidates.filter((voice) => failedVoiceIds.includes(voice.id));
  if (failedVoices.length >= MAX_FAILURES_PER_LANGUAGE) return null;
  const untriedVoices = candidates.filter((voice) => !failedVoices.includes(voice));
  // Android lists voices that are not downloaded, and downloads those of one region together.
  const otherRegionVoice = untriedVoices.find((voice) =>
    failedVoices.every((failedVoice) => failedVoice.languageTag !== voice.languageTag),
  );
  return otherRegionVoice ?? untriedVoices[0] ?? null;
}
