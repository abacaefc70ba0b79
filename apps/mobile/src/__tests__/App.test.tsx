import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/support/render-app';
import { createTestServices } from '../../../../test/support/test-services';

it('stops receiving opened documents when it is unmounted', async () => {
  const services = createTestServices();
  const unsubscribe = jest.fn();
  const subscribe = jest
    .spyOn(services.fileSharing, 'subscribeToOpenedFiles')
    .mockReturnValue(unsubscribe);
  await renderApp(services);
  await waitFor(() => expect(subscribe).toHaveBeenCalled());

  await screen.unmountAsync();

  await waitFor(() => expect(unsubscribe).toHaveBeenCalledTimes(1));
});
