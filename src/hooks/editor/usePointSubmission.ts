import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useRouteDraft } from '../../context/RouteDraftContext';
import type { LatLng } from '../../domain/geometry/types';
import {
  applyPointForm,
  createPointForm,
  type PointForm,
} from '../../domain/routes/pointForm';
import { upsertPoint } from '../../domain/routes/routeEditing';
import { useConfirmDiscard } from '../common/useConfirmDiscard';
import { usePointActions } from './usePointActions';
import type { PointEdit } from './usePointSheet';

interface SubmissionHandlers {
  onClose: () => void;
  onInsertAfter: (pointId: string) => void;
  onRelocate: (position: LatLng) => void;
}

export interface PointSubmission {
  isNewMarker: boolean;
  hasCoordinateError: boolean;
  /** Commits the form as one undo step. Returns false when its coordinates are invalid. */
  submitForm: () => boolean;
  submitAndInsert: () => void;
  deleteOpenPoint: () => void;
  /** Asks first when the form has changes. */
  cancelForm: () => void;
}

export function usePointSubmission(
  { point, insertionIndex, form }: PointEdit,
  { onClose, onInsertAfter, onRelocate }: SubmissionHandlers,
): PointSubmission {
  const commitEdit = useRouteDraft(state => state.commitEdit);
  const { deletePoint } = usePointActions();
  const confirmDiscard = useConfirmDiscard();
  const [rejectedForm, setRejectedForm] = useState<PointForm | null>(null);
  const isNewMarker = insertionIndex !== undefined;
  const hasChanges = !shallow(form, createPointForm(point));

  function submitForm(): boolean {
    const editedPoint = applyPointForm(point, form);
    if (editedPoint === null) {
      setRejectedForm(form);
      return false;
    }
    if (isNewMarker || hasChanges) {
      commitEdit(route => upsertPoint(route, editedPoint, insertionIndex));
    }
    if (editedPoint.lat !== point.lat || editedPoint.lng !== point.lng) {
      onRelocate(editedPoint);
    }
    onClose();
    return true;
  }

  function cancelForm(): void {
    if (hasChanges) {
      confirmDiscard(isNewMarker ? 'newMarker' : 'pointChanges', onClose);
    } else {
      onClose();
    }
  }

  return {
    isNewMarker,
    hasCoordinateError: form === rejectedForm,
    submitForm,
    cancelForm,
    submitAndInsert: () => {
      if (submitForm()) {
        onInsertAfter(point.id);
      }
    },
    deleteOpenPoint: () => {
      onClose();
      deletePoint(point.id);
    },
  };
}
