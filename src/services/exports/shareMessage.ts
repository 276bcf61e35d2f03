import type { ServiceContext } from '../context';

/** Opens the share sheet with text alone. */
export function shareMessage(
  context: ServiceContext,
  content: { title: string; message: string },
): Promise<void> {
  return context.platform.shareSheet.share({ files: [], ...content });
}
