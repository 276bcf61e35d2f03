import { useNavigation } from '@react-navigation/native';

import { MessageEditor } from '../../../components/export';
import { MessageView, Notice, SectionTitle } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { RentalRecord } from '../../../domain/types';
import { ZONES } from '../../../domain/zones';
import type { ClaimState } from '../useClaimScreen';
import { ClaimPhotos } from './ClaimPhotos';

export function ClaimAnswer({ record, claim }: { record: RentalRecord; claim: ClaimState }) {
  const navigation = useNavigation();
  const { zone, photos, message } = claim;
  const rentalId = record.rental.id;

  if (!zone) {
    return (
      <MessageView
        icon="chatbox-ellipses-outline"
        title="Choose a part of the car"
        message="You get a short PDF of every photo that shows it, and a message to send with it."
      />
    );
  }
  const zoneLabel = ZONES[zone].label.toLowerCase();
  if (photos.length === 0) {
    return (
      <MessageView
        icon="images-outline"
        title={`No photo shows the ${zoneLabel}`}
        message="Try a part next to it, or send the whole report."
        action={{
          label: 'Open Export',
          onPress: () => navigation.navigate('Export', { rentalId }),
        }}
      />
    );
  }
  return (
    <>
      <SectionTitle title={`${formatCount(photos.length, 'photo')} of the ${zoneLabel}`} />
      <ClaimPhotos record={record} photos={photos} zone={zone} />
      {!record.rental.unlocked && (
        <Notice
          tone="info"
          icon="lock-closed"
          message="The PDF has a preview watermark until this rental is unlocked."
          action={{ label: 'Unlock', onPress: () => navigation.navigate('Purchase', { rentalId }) }}
        />
      )}
      <MessageEditor
        key={zone}
        message={message}
        hint="Some apps drop the text when you share a file. If so, copy it and paste it in."
        onChange={(text) => claim.editMessage(zone, text)}
      />
    </>
  );
}
