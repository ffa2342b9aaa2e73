import Paperclip from 'lucide-react-native/icons/paperclip';

const ATTACHMENT_KIND = { icon: Paperclip, openEditor: null };

export const ATTACHMENT_PROCESS_KINDS = {
  task_attachment: ATTACHMENT_KIND,
  ticket_attachment: ATTACHMENT_KIND,
};
