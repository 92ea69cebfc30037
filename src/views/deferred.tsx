import { ComponentProps, ComponentType, ReactNode } from 'react';
import { create } from 'zustand';

type Later = typeof import('./later');
type Part = {
  [Name in keyof Later]: Name extends Capitalize<Name> ? Name : never;
}[keyof Later];

const useLater = create<{ parts?: Later; failed?: boolean }>(() => ({}));

/** Loads what the keypad can start without, and then does something with it. */
export function withDeferred(then?: (parts: Later) => void): void {
  const { parts: loaded } = useLater.getState();
  if (loaded) {
    then?.(loaded);
    return;
  }
  import('./later').then(
    parts => {
      useLater.setState({ parts, failed: false });
      then?.(parts);
    },
    () => useLater.setState({ failed: true }),
  );
}

/**
 * Stands in for a part of `later.ts`, and shows only its children until that
 * has loaded. React.lazy would hold a loaded screen back behind its fallback.
 */
export function deferred<Name extends Part>(
  name: Name,
): ComponentType<ComponentProps<Later[Name]>> {
  return function Deferred(props): ReactNode {
    const { parts, failed } = useLater();
    // A first visit can lose its signal halfway. The crash screen then offers a way back.
    if (failed && 'route' in (props as object)) {
      throw new Error(`${name} did not load`);
    }
    const Loaded = parts?.[name] as ComponentType | undefined;
    const { children } = props as { children?: ReactNode };
    return Loaded ? <Loaded {...(props as object)} /> : children;
  };
}
