import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShowToast } from '../../components/common/ToastProvider';
import { useRuntime } from '../../context/RuntimeContext';
import {
  listSessionSummaries,
  SESSION_PAGE_SIZE,
} from '../../database/phone/sessionSummaryRepository';
import type { SessionSummary } from '../../domain/sessions/sessionSummary';
import { createSessionSelectionStore } from '../../stores/sessionSelectionStore';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';

interface SessionList {
  sessions: PagedQuery<SessionSummary>;
  selectedIds: string[];
  toggleSelection: (sessionId: string) => void;
}

/** A route's sessions, and which of them are selected for Compare. */
export function useSessionList(routeId: string): SessionList {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const showToast = useShowToast();
  const [store] = useState(createSessionSelectionStore);
  const { selectedIds, toggleSession, retainSessions } = useStore(store);
  const sessions = usePagedQuery({
    queryKey: ['sessionSummaries', routeId],
    pageSize: SESSION_PAGE_SIZE,
    readPage: pageIndex => listSessionSummaries(database, routeId, pageIndex),
  });

  useEffect(
    () => retainSessions(sessions.items.map(session => session.id)),
    [retainSessions, sessions.items],
  );

  const toggleSelection = useCallback(
    (sessionId: string) => {
      if (!toggleSession(sessionId)) {
        showToast({
          kind: 'info',
          message: t('routes.sessionList.selectionFull'),
          hint: t('routes.sessionList.selectionFullHint'),
        });
      }
    },
    [showToast, t, toggleSession],
  );

  return { sessions, selectedIds, toggleSelection };
}
