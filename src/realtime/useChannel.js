import { useEffect, useRef } from 'react';
import { subscribeToChannel } from './channels';

/**
 * Subscribes while the component is mounted.
 *
 * @param {string} channel
 * @param {import('./channels').ChannelHandlers} handlers May change on every render.
 */
export function useChannel(channel, handlers) {
  const handlersRef = useRef(handlers);
  useEffect(() => {
    handlersRef.current = handlers;
  });

  useEffect(
    () =>
      subscribeToChannel(channel, {
        onEvent: frame => handlersRef.current.onEvent?.(frame),
        onSubscribed: () => handlersRef.current.onSubscribed?.(),
        onRefused: code => handlersRef.current.onRefused?.(code),
      }),
    [channel],
  );
}
