import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../store/connectivitySlice';
import { auditCachedView } from '../store/notes';
import { useIsVisible } from './useIsVisible';

/**
 * Fetches a record each time its screen comes into view, and logs one audit event for that view
 * whether or not the fetch succeeds.
 *
 * @param {object} options
 * @param {() => Promise<boolean>} options.fetchRecord Resolves to true if the server answered.
 */
export function useAuditedView({ entity, entityId, isCached, fetchRecord }) {
  const dispatch = useDispatch();
  const isVisible = useIsVisible();
  const isOnline = useSelector(selectIsOnline);
  const wasOnlineRef = useRef(isOnline);

  const handleView = useEffectEvent(() =>
    isCached ? dispatch(auditCachedView({ entity, entityId }, fetchRecord)) : fetchRecord(),
  );
  useEffect(() => {
    if (isVisible) {
      handleView();
    }
  }, [isVisible, entityId]);

  // A cached record is not fetched on reconnection, because the server would log a second view.
  const handleReconnection = useEffectEvent(() => isVisible && !isCached && fetchRecord());
  useEffect(() => {
    if (isOnline && !wasOnlineRef.current) {
      handleReconnection();
    }
    wasOnlineRef.current = isOnline;
  }, [isOnline]);
}
