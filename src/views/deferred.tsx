import { ComponentProps, ComponentType, ReactNode } from 'react';
import { create } from 'zustand';

type Later = typeof import('./later');

const useLater = create<Partial<Later>>(() => ({}));

export function loadDeferred(): void {
  import('./later').then(parts => useLater.setState({ ...parts }));
}

/**
 * Stands in for a part of `later.ts`, and shows only its children until that
 * has loaded. React.lazy would hold a loaded screen back behind its fallback.
 */
export function deferred<Name extends keyof Later>(
  name: Name,
): ComponentType<ComponentProps<Later[Name]>> {
  return function Deferred(props): ReactNode {
    const Part = useLater(parts => parts[name]) as ComponentType | undefined;
    const { children } = props as { children?: ReactNode };
    return Part ? <Part {...(props as object)} /> : children;
  };
}
