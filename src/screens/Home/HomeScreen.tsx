import { Screen, useDisplayLayout } from '../../components/layout';
import { Button, QueryState } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { FirstRentalPrompt, HowItWorksCard } from './components/EmptyHome';
import { HomeHeader } from './components/HomeHeader';
import { PrimaryList, ReturnedList } from './components/HomeLists';
import { useHomeScreen } from './useHomeScreen';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const home = useHomeScreen();
  const { hasTwoPanes } = useDisplayLayout();
  const header = <HomeHeader />;
  const footer = (
    <Button label="New rental" icon="add" onPress={() => navigation.navigate('RentalForm', {})} />
  );

  return (
    <QueryState
      query={home.query}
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
          <Screen
            header={header}
            footer={footer}
            isScrollable={false}
            secondary={hasTwoPanes && <ReturnedList home={home} />}
          >
            <PrimaryList home={home} />
          </Screen>
        )
      }
    </QueryState>
  );
}
