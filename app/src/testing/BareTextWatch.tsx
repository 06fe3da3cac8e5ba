import { screen } from '@testing-library/react-native';
import { Profiler, type PropsWithChildren, type ReactElement } from 'react';
import type { ReactTestRendererNode } from 'react-test-renderer';

const found = new Set<string>();

afterEach(() => {
  const textOutsideText = [...found];
  found.clear();
  expect({ textOutsideText }).toEqual({ textOutsideText: [] });
});

function collect(node: ReactTestRendererNode | null): void {
  if (typeof node === 'string') {
    found.add(node);
  } else if (node && !node.type.includes('Text')) {
    node.children?.forEach(collect);
  }
}

function look(): void {
  if (!screen.isDetached) {
    [screen.toJSON()].flat().forEach(collect);
  }
}

/** Fails the test on text outside a `Text`, which is an error on a phone and unnoticed in browsers. */
export const BareTextWatch = ({
  children,
}: PropsWithChildren): ReactElement => (
  <Profiler id="app" onRender={look}>
    {children}
  </Profiler>
);
