import { StartPickupButton } from '../rental/StartPickupButton';
import { MessageView } from '../ui';

interface NoPhotosViewProps {
  rentalId: string;
  message: string;
}

export function NoPhotosView({ rentalId, message }: NoPhotosViewProps) {
  return (
    <MessageView icon="camera-outline" title="No photos yet" message={message}>
      <StartPickupButton rentalId={rentalId} />
    </MessageView>
  );
}
