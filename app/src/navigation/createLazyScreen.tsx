import { useLayoutEffect, useState, type ComponentType } from 'react';

export type LazyScreen<Props> = ComponentType<Props> & {
  preload(): Promise<void>;
};

/**
 * Returns a screen whose module is in the bundle, but is evaluated on first use instead of at startup.
 * `React.lazy` is not used, because Suspense would show its fallback for at least 300 ms.
 */
export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<{ default: ComponentType<Props> }>,
): LazyScreen<Props> {
  let LoadedScreen: ComponentType<Props> | undefined;

  async function preload(): Promise<void> {
    LoadedScreen = (await importScreen()).default;
  }

  const ScreenLoader: ComponentType<Props> = props => {
    const [Screen, setScreen] = useState(() => LoadedScreen);
    const [importError, setImportError] = useState<Error>();

    useLayoutEffect(() => {
      if (!Screen) {
        preload().then(() => setScreen(() => LoadedScreen), setImportError);
      }
    }, [Screen]);

    if (importError) {
      throw importError;
    }
    return Screen && <Screen {...props} />;
  };

  return Object.assign(ScreenLoader, { preload });
}
