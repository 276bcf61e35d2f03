import { Badge } from '../ui';

export function ImportedBadge() {
  return <Badge icon="download-outline" label="Imported" tone="info" />;
}
