import { useNavigation } from '@react-navigation/native';

import { MessageView } from '../ui';

interface NoPhotosViewProps {
  rentalId: string;
  message: string;
}

export function NoPhotosView({ rentalId, message }: NoPhotosViewProps) {
  const navigation = useNavigation();
  return (
    <MessageView
      icon="camera-outline"
      title="No photos yet"
      message={message}
      action={{
        label: 'Start pickup photos',
        onPress: () => navigation.navigate('Capture', { rentalId, stageKind: 'pickup' }),
      }}
    />
  );
}
