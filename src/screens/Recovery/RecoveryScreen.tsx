import { HeaderSurface, Screen } from '../../components/layout';
import { Button, MessageView, Text } from '../../components/ui';

interface RecoveryScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Replaces the app when it cannot start or a screen fails to render. */
export function RecoveryScreen({ title, message, onRetry }: RecoveryScreenProps) {
  return (
    <Screen
      header={
        <HeaderSurface hasRoundedFoot>
          <Text variant="title" color="onDark" numberOfLines={1}>
            Scuffproof
          </Text>
        </HeaderSurface>
      }
      footer={<Button label="Try again" icon="refresh" onPress={onRetry} />}
    >
      <MessageView icon="construct-outline" tone="warning" title={title} message={message} />
    </Screen>
  );
}
