import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { useMemo } from 'react';

import { LANGUAGES, type Language } from '../../../domain/language';
import { selectVoices, type Voice, type VoicesByLanguage } from '../../../domain/voices';
import { useLibraryMutation, useLibraryQuery } from '../../../queries/libraryQuery';
import { queryKeys } from '../../../queries/queryKeys';
import { useServices } from '../../../services/services';
import type { Database } from '../../../storage/database';
import { deleteSetting, getSetting, setSetting } from '../../../storage/library/settingsRepository';
import { useIsAppActive } from '../../../ui/useIsAppActive';
import { ENGINE_TIMEOUT_MS } from '../player/speakUtterance';

export interface VoicesResult {
  /** Empty while loading, and when the engine fails. */
  voices: VoicesByLanguage;
  /** Includes the voices that speak only after the user has chosen them. */
  installedVoices: Voice[];
  isLoaded: boolean;
  reloadVoices: () => void;
}

interface VoiceChoice {
  language: Language;
  /** Null withdraws the choice. */
  voiceId: string | null;
}

async function getStoredVoiceIds(library: Database): Promise<Record<string, string | null>> {
  const entries = LANGUAGES.map(
    async (language) => [language, await getSetting(library, `voiceId.${language}`)] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}

/** The usable voices, with the user's choice first. An unreadable library leaves the defaults. */
export function useVoices(isEnabled = true): VoicesResult {
  const { speech } = useServices();
  const isAppActive = useIsAppActive();
  const installedQuery = useQuery({
    queryKey: queryKeys.service('voices'),
    queryFn: () => pTimeout(speech.listVoices(), { milliseconds: ENGINE_TIMEOUT_MS }),
    // Voices are installed and removed in the system settings, so the list is read again on each
    // mount and on each return to the foreground.
    enabled: isEnabled && isAppActive,
    gcTime: 0,
    staleTime: 0,
  });
  const storedQuery = useLibraryQuery(['settings', 'record', 'voiceIds'], getStoredVoiceIds, {
    enabled: isEnabled,
  });
  const voices = useMemo(
    () => selectVoices(installedQuery.data ?? [], storedQuery.data ?? {}),
    [installedQuery.data, storedQuery.data],
  );
  return {
    voices,
    installedVoices: installedQuery.data ?? [],
    isLoaded: installedQuery.isFetched && storedQuery.isFetched,
    reloadVoices: () => void installedQuery.refetch(),
  };
}

export function useSaveVoiceMutation(): UseMutationResult<void, Error, VoiceChoice> {
  return useLibraryMutation('settings', (library, { language, voiceId }: VoiceChoice) =>
    voiceId === null
      ? deleteSetting(library, `voiceId.${language}`)
      : setSetting(library, `voiceId.${language}`, voiceId),
  );
}
