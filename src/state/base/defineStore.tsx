import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Services } from '../../actions/services';

type Scope = {
  services: Services;
  /** The store for a definition, made on first use, so that launch loads only what it shows. */
  storeOf: <State>(definition: StoreDefinition<State>) => StoreApi<State>;
};

export type StoreTools<State> = Scope & {
  set: (change: Partial<State>) => void;
  get: () => State;
};

/** Makes a topic's first state and its commands from the services. */
export type StoreDefinition<State> = (tools: StoreTools<State>) => State;

function createScope(services: Services): Scope {
  const stores = new Map<unknown, unknown>();

  function storeOf<State>(definition: StoreDefinition<State>): StoreApi<State> {
    if (!stores.has(definition)) {
      const store = createStore<State>((set, get) => definition({ services, storeOf, set, get }));
      stores.set(definition, store);
    }
    return stores.get(definition) as StoreApi<State>;
  }

  return { services, storeOf };
}

// Stores live as long as their services. Android remounts the whole tree when its text size or
// language changes, and a running timer must outlast that.
const scopes = new WeakMap<Services, Scope>();

function scopeOf(services: Services): Scope {
  const scope = scopes.get(services) ?? createScope(services);
  scopes.set(services, scope);
  return scope;
}

const ScopeContext = createContext<Scope | null>(null);

type Props = { services: Services; children: ReactNode };

export function StoresProvider({ services, children }: Props): ReactElement {
  return <ScopeContext value={scopeOf(services)}>{children}</ScopeContext>;
}

function useScope(): Scope {
  const scope = use(ScopeContext);
  if (!scope) throw new Error('This component must be inside StoresProvider.');
  return scope;
}

export function useServices(): Services {
  return useScope().services;
}

/** Turns a definition into the hook that screens call. */
export function defineStore<State>(definition: StoreDefinition<State>): () => State {
  return function useTopic() {
    return useStore(useScope().storeOf(definition));
  };
}
