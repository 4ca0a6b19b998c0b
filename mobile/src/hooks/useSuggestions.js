// What the assignment editor suggests as a dispatcher types.
import { languageName, languagesOf } from '#domain/languages/languages.js';
import { useCredentialTypes } from './useCredentialTypes';
import { useProviders } from './useProviders';
import { useRecord } from './useServerData';
import { useSession } from './useSession';
import { useSettled } from './useSettled';

const useNamed = (url, typed, live) =>
  useRecord(url, {
    params: { search: useSettled(typed.trim().slice(0, 160)), limit: 20 },
    live,
    placeholderData: (earlier) => earlier,
  }).data?.items.map((item) => ({ ...item, label: item.name })) ?? [];

export const useClientSuggestions = (typed) => useNamed('/clients', typed, ['client']);

export const useConsumerSuggestions = (typed) => useNamed('/consumers', typed, ['assignment']);

export const useCredentialSuggestions = () =>
  useCredentialTypes().data?.items.map(({ name, aliases }) => ({
    label: name,
    keywords: aliases.join(' '),
  })) ?? [];

/** Pairs with the agency's working language, those that most of its providers speak first. */
export const useLanguagePairSuggestions = () => {
  const { agency } = useSession();
  const spoken = useProviders({ active: true }).items.flatMap(({ languages }) => languages);
  const working = languageName(agency.workingLanguage, agency);
  return languagesOf(agency)
    .filter(({ code }) => code !== agency.workingLanguage)
    .map(({ code, name, aliases }) => ({
      label: `${working}-${name}`,
      keywords: aliases.join(' '),
      speakers: spoken.filter((other) => other === code).length,
    }))
    .sort((a, b) => b.speakers - a.speakers);
};
