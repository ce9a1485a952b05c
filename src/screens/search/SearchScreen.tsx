import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { ChipRow } from '../../components/kit/Chip';
import { EmptyState } from '../../components/kit/EmptyState';
import { List, type ListHandle } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { placeRowId } from '../../domain/listings/sections';
import type { Place } from '../../domain/rules/items';
import { findQuickSearch } from '../../domain/rules/quickSearches';
import type { RouteProps, TabRoutes } from '../../navigation/routes';
import { addQuickSearch, removeQuickSearch } from '../../store/actions/quickSearches';
import { useHome } from '../../store/home';
import { spotlight } from '../../store/spotlight';
import { shapes } from '../../theme/shapes';
import { PlaceResults } from './components/PlaceResults';
import { ResultRow } from './components/ResultRow';
import { ResultsHeader } from './components/ResultsHeader';
import { SearchBox } from './components/SearchBox';
import { QuickSearchChips, SpaceChips } from './components/SearchChips';
import { useSearch } from './hooks/useSearch';

export function SearchScreen({ navigation }: RouteProps<'Start'>) {
  const { text, query, spaceId, answer, shown, run, type, chooseSpace } = useSearch();
  const searches = useHome((home) => home.quickSearches);
  const terms = { query: text, spaceId };
  const saved = findQuickSearch(searches, terms);

  // The box takes the focus when the tab is opened, but not on the way back from a result.
  const input = useRef<TextInput>(null);
  useEffect(() => {
    const focus = () => void setTimeout(() => input.current?.focus(), 50);
    focus();
    return navigation.getParent<BottomTabNavigationProp<TabRoutes>>().addListener('tabPress', focus);
  }, [navigation]);

  const list = useRef<ListHandle>(null);
  useEffect(() => list.current?.scrollToRow(0), [query, spaceId]);

  const openItem = useCallback((itemId: string) => navigation.navigate('ItemForm', { itemId }), [navigation]);
  function openPlace(place: Place) {
    navigation.navigate('Space', { spaceId: place.spaceId });
    if (place.containerId) spotlight([placeRowId(place.spaceId, place.containerId)]);
  }
  const quickChips = <QuickSearchChips activeId={saved?.id} onRun={run} />;

  return (
    <Screen
      title="Search"
      leading={null}
      toolbar={
        <>
          <SearchBox
            ref={input}
            text={text}
            starred={saved !== undefined}
            onType={type}
            onSubmit={() => run(terms)}
            onStar={() => (saved ? removeQuickSearch(saved) : addQuickSearch(terms))}
          />
          {answer && searches.length > 0 && <ChipRow inset>{quickChips}</ChipRow>}
          {answer && <SpaceChips query={query} found={answer.items} spaceId={spaceId} onChoose={chooseSpace} />}
        </>
      }
    >
      {answer && shown ? (
        <List
          ref={list}
          rows={shown.items}
          rowHeight={92}
          header={
            <ResultsHeader query={query} answer={answer} shown={shown} onClearFilter={() => chooseSpace(null)}>
              <PlaceResults key={query} places={shown.places} onOpen={openPlace} />
            </ResultsHeader>
          }
          renderRow={(item) => (
            <ResultRow
              item={item}
              emphasis={answer.words.join(' ')}
              reason={answer.reasonFor(item)}
              close={answer.close}
              onOpen={openItem}
            />
          )}
        />
      ) : (
        <ScrollBody>
          {searches.length > 0 ? (
            <View style={shapes.wrap}>{quickChips}</View>
          ) : (
            <EmptyState
              icon="magnify"
              title="What are you looking for?"
              hint="Type any part of a name, memo, place or category. Tap the star to keep a search here."
            />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
