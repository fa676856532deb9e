import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useRouteDraftStore } from '../../context/RouteDraftContext';
import {
  applyPointAppearance,
  createPointForm,
  type PointForm,
} from '../../domain/routes/pointForm';
import type { DraftPoint } from '../../domain/routes/types';

export interface PointEdit {
  /** The point as it was when the sheet opened. */
  point: DraftPoint;
  /** Set for a marker that is not in the route yet. */
  insertionIndex?: number;
  form: PointForm;
}

export interface PointSheetState {
  isOpen: boolean;
  /** Outlives `isOpen`, so the sheet keeps its content while it slides out. */
  edit: PointEdit | null;
  /** The open point as the form describes it, for the map. */
  previewPoint: DraftPoint | null;
  openPoint: (pointId: string) => void;
  openNewMarker: (point: DraftPoint, insertionIndex: number) => void;
  updateForm: (changes: Partial<PointForm>) => void;
  closeSheet: () => void;
}

export function usePointSheet(): PointSheetState {
  const store = useRouteDraftStore();
  const [isOpen, setIsOpen] = useState(false);
  const [edit, setEdit] = useState<PointEdit | null>(null);

  const openSheet = useCallback(
    (point: DraftPoint, insertionIndex?: number) => {
      Keyboard.dismiss();
      setEdit({ point, insertionIndex, form: createPointForm(point) });
      setIsOpen(true);
    },
    [],
  );

  const openPoint = useCallback(
    (pointId: string) => {
      const { points } = store.getState().geometry;
      const point = points.find(({ id }) => id === pointId);
      if (point) {
        openSheet(point);
      }
    },
    [openSheet, store],
  );

  const previewPoint = useMemo(
    () => (isOpen && edit ? applyPointAppearance(edit.point, edit.form) : null),
    [edit, isOpen],
  );

  return {
    isOpen,
    edit,
    previewPoint,
    openPoint,
    openNewMarker: openSheet,
    updateForm: changes =>
      setEdit(
        current =>
          current && { ...current, form: { ...current.form, ...changes } },
      ),
    closeSheet: () => {
      Keyboard.dismiss();
      setIsOpen(false);
    },
  };
}
