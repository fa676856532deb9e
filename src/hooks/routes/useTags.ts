import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../context/RuntimeContext';
import { listTags } from '../../database/phone/tagRepository';

/** Every tag in use, the most frequent first. Empty while loading. */
export function useTags(): string[] {
  const { database } = useRuntime();
  return (
    useQuery({ queryKey: ['tags'], queryFn: () => listTags(database) }).data ??
    []
  );
}
