import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

export function ErrorText({ children }: { children: string | undefined }) {
  useAnnouncement(children);
  return children ? (
    <Text variant="label" tone="danger" role="alert">
      {children}
    </Text>
  ) : null;
}
