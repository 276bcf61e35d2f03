import { LinkRow, MessageView, PagedItems, QueryState, Sheet } from '../../../components/ui';
import { useToday } from '../../../components/useToday';
import { joinLabels } from '../../../domain/format';
import { describeRentalDates } from '../../../domain/rentalDates';
import { useListRentalsQuery } from '../../../redux/endpoints/rentals';

interface ExportRentalSheetProps {
  onSelect(rentalId: string): void;
  onClose(): void;
}

export function ExportRentalSheet({ onSelect, onClose }: ExportRentalSheetProps) {
  const today = useToday();
  return (
    <Sheet title="Which rental?" onClose={onClose}>
      <QueryState query={useListRentalsQuery({})}>
        {(summaries) =>
          summaries.length === 0 ? (
            <MessageView
              icon="car-outline"
              title="No rentals yet"
              message="Add a rental and take its photos, then export it from here."
            />
          ) : (
            <PagedItems items={summaries}>
              {(summary) => (
                <LinkRow
                  key={summary.rental.id}
                  icon="car-outline"
                  title={summary.rental.vehicleLabel}
                  subtitle={joinLabels(summary.rental.plate, describeRentalDates(summary, today))}
                  onPress={() => onSelect(summary.rental.id)}
                />
              )}
            </PagedItems>
          )
        }
      </QueryState>
    </Sheet>
  );
}
