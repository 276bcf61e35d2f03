import { Header, Screen } from '../../components/layout';
import { RentalLoader } from '../../components/rental/RentalLoader';
import { MessageView } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { TimelineDay } from './components/TimelineDay';
import { groupEventsByDay } from './groupEventsByDay';

export function TimelineScreen({ route }: ScreenProps<'Timeline'>) {
  return (
    <RentalLoader rentalId={route.params.rentalId} title="Timeline">
      {({ rental, events }) => (
        <Screen header={<Header title="Timeline" subtitle={rental.vehicleLabel} />}>
          {events.length === 0 && (
            <MessageView
              icon="time-outline"
              title="Nothing has happened yet"
              message="Take the first pickup photo to start the timeline. Pickup, return and exports are recorded here."
            />
          )}
          {groupEventsByDay(events).map((day, index) => (
            <TimelineDay key={index} day={day} />
          ))}
        </Screen>
      )}
    </RentalLoader>
  );
}
