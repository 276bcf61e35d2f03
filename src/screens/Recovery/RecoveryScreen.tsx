import {
  getLeadingWidth,
  HeaderSurface,
  MAX_HEADER_FONT_SCALE,
  Screen,
  useDisplayLayout,
} from '../../components/layout';
import { Button, MessageView, Text } from '../../components/ui';

interface RecoveryScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Replaces the app when it cannot start or a screen fails to render. */
export function RecoveryScreen({ title, message, onRetry }: RecoveryScreenProps) {
  const maxWidth = getLeadingWidth(useDisplayLayout());
  return (
    <Screen
      header={
        <HeaderSurface hasRoundedFoot>
          <Text
            style={{ maxWidth }}
            variant="title"
            color="onDark"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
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
