import { Suspense } from 'react';
import { View } from 'react-native';
import { deferred } from '@/ui/deferred';
import type { QrProps } from './QrDrawing';

// A chunk of its own: what two lazy screens share would be loaded with the first screen.
const QrDrawing = deferred(() => import('./QrDrawing'));

export function QrCode(props: QrProps) {
  return (
    <Suspense fallback={<View style={{ width: props.width, height: props.width }} />}>
      <QrDrawing {...props} />
    </Suspense>
  );
}
