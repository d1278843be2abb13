import { act, render } from '@testing-library/react-native';

import { App } from '@/App';
import type { FakePhone } from '@/dev/testing/fakePhone';

/** Launches the whole app on `phone`. Unmounting it and calling this again is a restart. */
export async function renderApp(phone: FakePhone) {
  const result = render(<App services={phone} />);
  await act(async () => {});
  return result;
}
