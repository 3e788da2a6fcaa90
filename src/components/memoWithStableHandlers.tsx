import isEqual from 'lodash-es/isEqual';
import memoize from 'lodash-es/memoize';
import { memo, useInsertionEffect, useRef, useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

type Handlers = Record<string, ((...eventArguments: unknown[]) => unknown) | undefined>;

const HANDLER_NAME = /^on[A-Z]/;

/** Compares `style` by value, because callers build it as an inline array. */
function arePropsEqual(
  { style, ...props }: { style?: unknown },
  { style: nextStyle, ...nextProps }: { style?: unknown },
): boolean {
  return shallowEqual(props, nextProps) && isEqual(style, nextStyle);
}

/**
 * Like `memo`, but a new function in an `on…` prop causes no render either: `View` receives a stable
 * function that calls the latest one. A key press in a form then re-renders only what it changed.
 */
export function memoWithStableHandlers<Props extends object>(
  View: (props: Props) => ReactElement,
): (props: Props) => ReactElement {
  const MemoizedView = memo(View, arePropsEqual) as typeof View;

  return function StableHandlers(props: Props): ReactElement {
    const latestPropsRef = useRef<Handlers>({});
    // This runs before the effects of `View`, which may call a handler.
    useInsertionEffect(() => {
      latestPropsRef.current = props as Handlers;
    });
    const [getStableHandler] = useState(() =>
      memoize(
        (name: string) =>
          (...eventArguments: unknown[]) =>
            latestPropsRef.current[name]?.(...eventArguments),
      ),
    );
    const stableHandlers = Object.entries(props)
      .filter(([name, value]) => HANDLER_NAME.test(name) && value)
      .map(([name]) => [name, getStableHandler(name)]);

    return <MemoizedView {...props} {...Object.fromEntries(stableHandlers)} />;
  };
}
