import isEqualWith from 'lodash-es/isEqualWith';
import memoize from 'lodash-es/memoize';
import {
  isValidElement,
  memo,
  useInsertionEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';

type Handlers = Record<string, ((...eventArguments: unknown[]) => unknown) | undefined>;

const HANDLER_NAME = /^on[A-Z]/;

/** Compares by value, because callers build styles and options inline. Elements compare by identity. */
function arePropsEqual(props: object, nextProps: object): boolean {
  return isEqualWith(props, nextProps, (value, nextValue) =>
    isValidElement(value) ? value === nextValue : undefined,
  );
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
