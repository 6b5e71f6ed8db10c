import { createElement, type ComponentType } from 'react';

/** Loads a component's module on its first render. Unlike React.lazy, it never suspends. */
export function lazyComponent<Props extends object>(
  load: () => ComponentType<Props>,
): ComponentType<Props> {
  return function Lazy(props) {
    return createElement(load(), props);
  };
}
