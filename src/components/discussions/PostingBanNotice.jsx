import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { Notice } from './Notice';

export function PostingBanNotice() {
  return (
    <Notice
      icon={MessageCircleOff}
      color="error"
      title="A moderator turned off posting for you"
      message="Your inbox has the details."
    />
  );
}
