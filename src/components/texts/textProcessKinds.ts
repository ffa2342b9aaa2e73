import MessageSquare from 'lucide-react-native/icons/message-square';

export const TEXT_PROCESS_KINDS = { text: { icon: MessageSquare, openEditor: null } };
