import { Header, Screen, useDisplayLayout } from '../../components/layout';
import { RentalLoader } from '../../components/rental/RentalLoader';
import { StartPickupButton } from '../../components/rental/StartPickupButton';
import { MessageView } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { RentalOverview } from './components/RentalOverview';
import { TimelineDay } from './components/TimelineDay';
import { groupEventsByDay } from './groupEventsByDay';

export function TimelineScreen({ route }: ScreenProps<'Timeline'>) {
  const { hasTwoPanes } = useDisplayLayout();
  return (
    <RentalLoader rentalId={route.params.rentalId} title="Timeline">
      {(record) => (
        <Screen
          header={<Header title="Timeline" subtitle={record.rental.vehicleLabel} />}
          secondary={hasTwoPanes && record.photos.length > 0 && <RentalOverview record={record} />}
        >
          {record.events.length === 0 && (
            <MessageView
              icon="time-outline"
              title="Nothing has happened yet"
              message="Take the first pickup photo to start the timeline. Pickup, return and exports are recorded here."
            >
              <StartPickupButton rentalId={record.rental.id} />
            </MessageView>
          )}
          {groupEventsByDay(record.events).map((day, index) => (
            <TimelineDay key={index} day={day} />
          ))}
        </Screen>
      )}
    </RentalLoader>
  );
}
