import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceRow } from '../../components/PlaceRow';
import { QueryContent } from '../../components/QueryContent';
import { useAllPlacesQuery, usePlaceSearchQuery } from '../../queries/places';
import { ContentColumn } from '../../ui/ContentColumn';
import { List } from '../../ui/List';
import { ResultSummary } from '../../ui/ResultSummary';
import { SearchField } from '../../ui/SearchField';

export function PlaceSearchList({ onSelect }: { onSelect: (placeId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchQuery = usePlaceSearchQuery(text);
  const placesById = new Map(useAllPlacesQuery().data?.map((place) => [place.id, place]));

  return (
    <>
      <ContentColumn>
        <SearchField placeholder={t('map.searchPlaces')} value={text} onChangeText={setText} />
      </ContentColumn>
      <QueryContent query={searchQuery}>
        {({ placeIds, correctedText }) => (
          <List
            key={text}
            data={placeIds.flatMap((placeId) => placesById.get(placeId) ?? [])}
            keyExtractor={(place) => place.id}
            renderItem={({ item }) => <PlaceRow place={item} onPress={() => onSelect(item.id)} />}
            ListHeaderComponent={
              <ResultSummary
                countLabel={t('map.placeCount', { count: placeIds.length })}
                correctedText={correctedText}
              />
            }
          />
        )}
      </QueryContent>
    </>
  );
}
