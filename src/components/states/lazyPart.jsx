import {lazy, Suspense, useDeferredValue} from 'react';

const Unfetched = ({meanwhile, otherwise = meanwhile}) => otherwise;

/**
 * A heavy component, fetched when it is first shown. It takes `meanwhile`, shown
 * until then, and `otherwise`, shown when an offline browser cannot fetch it.
 */
export function lazyPart(load) {
  const Part = lazy(async () => ({
    default: await load().catch(() => Unfetched),
  }));
  return function LazyPart(props) {
    // Even when it is here already, the page round it is painted first.
    const isDue = useDeferredValue(true, false);
    return (
      <Suspense fallback={props.meanwhile}>
        {isDue ? <Part {...props} /> : props.meanwhile}
      </Suspense>
    );
  };
}
