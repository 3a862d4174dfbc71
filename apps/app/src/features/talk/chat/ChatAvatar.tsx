import Users from 'lucide-react-native/icons/users';
import { Avatar } from '@/components/Avatar';

export function ChatAvatar({ title, isGroup, size }: { title: string; isGroup: boolean; size: number }) {
  return <Avatar name={title} icon={isGroup ? Users : undefined} size={size} />;
}
