import { useNavigation } from '@react-navigation/native';
import { openTask } from '@/utils/tasks/openTask';

export function useOpenTask(): (taskId: string) => void {
  const navigation = useNavigation();
  return (taskId) => openTask(navigation, { taskId });
}
