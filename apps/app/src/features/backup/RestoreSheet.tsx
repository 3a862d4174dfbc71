import { useState } from 'react';
import { OpenSheet } from './OpenSheet';
import type { Review } from './review';
import { ReviewSheet } from './ReviewSheet';

export function RestoreSheet({ onClose }: { onClose: () => void }) {
  const [review, setReview] = useState<Review | null>(null);
  return review ? (
    <ReviewSheet review={review} onClose={onClose} />
  ) : (
    <OpenSheet onOpened={setReview} onClose={onClose} />
  );
}
