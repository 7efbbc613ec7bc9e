import { useEffect, useRef, useState } from 'react';
import { useDiscussion } from '../../discussions/useDiscussion';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

/**
 * The message list and the composer of one discussion. accessory lies between
 * them. Other props go to MessageList.
 *
 * @param {{ discussion: import('../../api/messages').Discussion }} props
 */
export function Discussion({
  discussion,
  layout,
  placeholder,
  readOnlyNotice,
  accessory,
  ...props
}) {
  const { query, messages } = useDiscussion(discussion);
  const listRef = useRef(null);
  const [sentCount, setSentCount] = useState(0);

  // An effect runs once the list contains the new message.
  useEffect(() => {
    if (sentCount === 0) {
      return;
    }
    if (layout === 'board') {
      listRef.current.scrollToTop({ animated: true });
    } else {
      listRef.current.scrollToEnd({ animated: true });
    }
  }, [sentCount, layout]);

  return (
    <>
      <MessageList
        ref={listRef}
        layout={layout}
        query={query}
        messages={messages}
        {...props}
      />
      {accessory}
      <Composer
        discussion={discussion}
        placeholder={placeholder}
        readOnlyNotice={readOnlyNotice}
        onSend={() => setSentCount(count => count + 1)}
      />
    </>
  );
}
