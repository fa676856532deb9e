import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../context/RuntimeContext';
import { countRecords } from '../../database/phone/recordCountRepository';
import type { RecordCounts } from '../../domain/backup/backupFormat';

/** Undefined while loading. */
export function useRecordCounts(): RecordCounts | undefined {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['recordCounts'],
    queryFn: () => countRecords(database),
  }).data;
}
