import { createContext, type RefObject } from 'react';

/** A ref, so that a zoom change renders no marker. */
export const ZoomContext = createContext<RefObject<number>>({ current: 0 });
