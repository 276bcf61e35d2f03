import { useNavigation } from '@react-navigation/native';

import { Button } from '../ui';

/** The next step on a screen that is empty until the rental has photos. */
export function StartPickupButton({ rentalId }: { rentalId: string }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Start pickup photos"
      icon="camera"
      onPress={() => navigation.navigate('Capture', { rentalId, stageKind: 'pickup' })}
    />
  );
}
