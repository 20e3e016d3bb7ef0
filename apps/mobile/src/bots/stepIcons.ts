import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Split from 'lucide-react-native/icons/split';
import UserRound from 'lucide-react-native/icons/user-round';

export const STEP_ICONS = {
  message: MessageSquare,
  question: CircleQuestionMark,
  condition: Split,
  assign: UserRound,
};
