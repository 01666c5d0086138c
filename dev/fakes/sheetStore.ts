import { createStore, type StoreApi } from 'zustand/vanilla';

/** What a provider or the system would present over the app. */
export interface SheetContent<Choice extends string = string> {
  providerName: string;
  icon: 'card' | 'business' | 'bag-handle' | 'heart';
  title: string;
  amount?: string;
  rows: { label: string; value: string }[];
  /** The first action is the primary one. */
  actions: { label: string; choice: Choice }[];
}

export interface PresentedSheet extends SheetContent {
  /** `choice` is null on dismissal. */
  close: (choice: string | null) => void;
}

export type SheetStore = StoreApi<{ sheet: PresentedSheet | null }>;

export function createSheetStore(): SheetStore {
  return createStore(() => ({ sheet: null }));
}

/** Resolves with the chosen action, or with null if the sheet is dismissed or replaced. */
export function presentSheet<Choice extends string>(
  store: SheetStore,
  content: SheetContent<Choice>,
): Promise<Choice | null> {
  store.getState().sheet?.close(null);
  return new Promise((resolve) => {
    const sheet: PresentedSheet = {
      ...content,
      close(choice) {
        if (store.getState().sheet === sheet) store.setState({ sheet: null });
        resolve(content.actions.find((action) => action.choice === choice)?.choice ?? null);
      },
    };
    store.setState({ sheet });
  });
}
