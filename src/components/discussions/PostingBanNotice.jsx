import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { Notice } from './Notice';

export function PostingBanNotice({ style }) {
  return (
    <Notice
      icon={MessageCircleOff}
      color="error"
      title="A moderator has turned off posting for your account"
      message="You can still read and listen. Your inbox has the details."
      style={style}
    />
  );
}
