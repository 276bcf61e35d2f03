import { useState } from 'react';

import type { QualityIssue } from '../../../domain/photoQuality';
import type { Photo } from '../../../domain/types';
import { useCheckPhotoQualityMutation } from '../../../redux/endpoints/quality';

export interface QualityHint {
  photo: Photo;
  issue: QualityIssue;
}

/** Checks saved photos in the background. A check that fails gives no hint. */
export function useQualityHint() {
  const [checkPhotoQuality] = useCheckPhotoQualityMutation();
  const [pendingCheckCount, setPendingCheckCount] = useState(0);
  const [issuesByPhotoId, setIssuesByPhotoId] = useState<Record<string, QualityIssue>>({});
  const [hint, setHint] = useState<QualityHint | null>(null);

  async function checkPhoto(photo: Photo) {
    setPendingCheckCount((count) => count + 1);
    const { data: issue } = await checkPhotoQuality(photo);
    if (issue) {
      setHint({ photo, issue });
      setIssuesByPhotoId((issues) => ({ ...issues, [photo.id]: issue }));
    }
    setPendingCheckCount((count) => count - 1);
  }

  return {
    hint,
    /** Outlasts `hint`, so that the checklist can still point the photo out. */
    issuesByPhotoId,
    isChecking: pendingCheckCount > 0,
    checkPhoto,
    dismissHint: () => setHint(null),
  };
}
