import { I18nProvider } from '@lingui/react';
import { useLayoutEffect, useRef, useState } from 'react';
import { createRoot, type Root } from 'react-dom/client';
import { i18n } from '@/i18n/setup';
import { DirectionRoot } from '@/ui/DirectionRoot';
import type * as Native from './Island';

/**
 * A React root of its own, since each update starts from the root, and the router is some 130 levels deep. Of the
 * app's contexts, only the language and its direction reach inside.
 */
export const Island: typeof Native.Island = ({ children }) => {
  const place = useRef<HTMLDivElement>(null);
  const root = useRef<Root>(null);
  const [failure, setFailure] = useState<{ error: unknown }>();
  if (failure) throw failure.error;

  useLayoutEffect(() => {
    const container = document.createElement('div');
    container.style.cssText = 'position: absolute; inset: 0; display: flex';
    place.current?.append(container);
    const created = (root.current = createRoot(container, { onUncaughtError: (error) => setFailure({ error }) }));
    return () => {
      container.remove();
      // React cannot unmount one root while it is committing another.
      queueMicrotask(() => created.unmount());
    };
  }, []);

  useLayoutEffect(() =>
    root.current?.render(
      <I18nProvider i18n={i18n}>
        <DirectionRoot>{children}</DirectionRoot>
      </I18nProvider>,
    ),
  );
  return <div ref={place} />;
};
