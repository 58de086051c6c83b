import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { createAppRuntime } from '../src/createAppRuntime';
import { ImageRuntimeContext } from '../src/queries/images/imageRuntime';
import { type Services, ServicesContext } from '../src/services/services';

/** Renders a hook of `src/queries/images` without the app's screens, and returns its result. */
export async function renderImageHook<Result>(services: Services, useHook: () => Result) {
  const { imageRuntime, queryClient } = await createAppRuntime(services);
  return renderHook(useHook, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <ImageRuntimeContext value={imageRuntime}>{children}</ImageRuntimeContext>
        </QueryClientProvider>
      </ServicesContext>
    ),
  }).result;
}
