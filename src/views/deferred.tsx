import { ComponentProps, ComponentType, ReactNode } from 'react';
import { create } from 'zustand';

type Later = typeof import('./later');

const useLater = create<{ parts?: Later; failed?: boolean }>(() => ({}));

export function loadDeferred(): void {
  import('./later').then(
    parts => useLater.setState({ parts }),
    () => useLater.setState({ failed: true }),
  );
}

/**
 * Stands in for a part of `later.ts`, and shows only its children until that
 * has loaded. React.lazy would hold a loaded screen back behind its fallback.
 */
export function deferred<Name extends keyof Later>(
  name: Name,
): ComponentType<ComponentProps<Later[Name]>> {
  return function Deferred(props): ReactNode {
    const { parts, failed } = useLater();
    // A first visit can lose its signal halfway. The crash screen then offers a way back.
    if (failed && 'route' in (props as object)) {
      throw new Error(`${name} did not load`);
    }
    const Part = parts?.[name] as ComponentType | undefined;
    const { children } = props as { children?: ReactNode };
    return Part ? <Part {...(props as object)} /> : children;
  };
}
