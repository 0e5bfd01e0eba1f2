import {lazy, Suspense} from 'react';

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
    return (
      <Suspense fallback={props.meanwhile}>
        <Part {...props} />
      </Suspense>
    );
  };
}
