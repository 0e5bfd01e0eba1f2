import {cacheRestored, isKeptResult, serverData} from './serverData.js';

const {removeQueryResult} = serverData.internalActions;

/**
 * RTK Query drops an outdated result that is not on screen. This middleware
 * spares those kept for offline use, which are fetched afresh when next shown.
 */
export function offlineRetention() {
  const keptKeys = new Set();
  return next => action => {
    if (isKeptResult(action)) {
      keptKeys.add(action.meta.arg.queryCacheKey);
    } else if (cacheRestored.match(action)) {
      Object.keys(action.payload).forEach(key => keptKeys.add(key));
    }
    const isSpared =
      removeQueryResult.match(action) &&
      keptKeys.has(action.payload.queryCacheKey);
    return isSpared ? action : next(action);
  };
}
