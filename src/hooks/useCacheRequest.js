import { useSelector } from 'react-redux';

import { selectRequest } from '../store/cache/requestsSlice';
import { selectIsOnline } from '../store/connectivitySlice';

const OFFLINE_REQUEST = { isPending: false, errorCode: 'offline' };

/** Returns `{isPending, errorCode}` for a cache key. */
export function useCacheRequest(key) {
  const isOnline = useSelector(selectIsOnline);
  const request = useSelector(state => selectRequest(state, key));
  return isOnline ? request : OFFLINE_REQUEST;
}
