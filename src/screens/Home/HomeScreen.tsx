import { Screen } from '../../components/layout';
import { Button, QueryState } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { FirstRentalPrompt, HowItWorksCard } from './components/EmptyHome';
import { HomeHeader } from './components/HomeHeader';
import { RentalList } from './components/RentalList';
import { SearchBar } from './components/SearchBar';
import { useHomeScreen } from './useHomeScreen';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { query, listItems, isSearchShown, searchText, setSearchText } = useHomeScreen();
  const header = <HomeHeader />;
  const footer = (
    <Button label="New rental" icon="add" onPress={() => navigation.navigate('RentalForm', {})} />
  );

  return (
    <QueryState
      query={query}
      renderFrame={(content) => (
        <Screen header={header} footer={footer}>
          {content}
        </Screen>
      )}
    >
      {(summaries) =>
        summaries.length === 0 ? (
          <Screen header={header} footer={footer} secondary={<HowItWorksCard />}>
            <FirstRentalPrompt />
          </Screen>
        ) : (
          <Screen header={header} footer={footer} isScrollable={false}>
            {isSearchShown && <SearchBar text={searchText} onChange={setSearchText} />}
            <RentalList
              items={listItems}
              onOpen={(rentalId) => navigation.navigate('RentalDetail', { rentalId })}
            />
          </Screen>
        )
      }
    </QueryState>
  );
}
