import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { AppStores } from '@/stores/appStores';

import { App } from '../app/App';

export async function renderApp(stores: AppStores): Promise<void> {
  render(<App stores={stores} />);
  await flush();
}

/** Lets validation, the save queue and the timers that follow them run. */
export async function flush(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(50));
}

export async function tap(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await flush();
  }
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flush();
}
