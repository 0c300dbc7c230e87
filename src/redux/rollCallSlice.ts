import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clearOfficeData } from './sessionSlice';

// Marks from a roll call that nobody ended must not count in the next evacuation.
const MARK_LIFETIME_MS = 12 * 60 * 60 * 1000;

/** Holds no personal data, so an anonymization leaves nothing behind in it. */
export interface SafeMark {
  visitId: string;
  markedAtMs: number;
}

const initialState: { marks: SafeMark[] } = { marks: [] };

export function filterCurrentMarks(
  marks: SafeMark[],
  nowMs: number,
): SafeMark[] {
  return marks.filter(mark => nowMs - mark.markedAtMs < MARK_LIFETIME_MS);
}

export const rollCallSlice = createSlice({
  name: 'rollCall',
  initialState,
  reducers: {
    markSafe: (state, { payload: mark }: PayloadAction<SafeMark>) => {
      const otherMarks = state.marks.filter(
        ({ visitId }) => visitId !== mark.visitId,
      );
      state.marks = [...filterCurrentMarks(otherMarks, mark.markedAtMs), mark];
    },
    undoMark: (state, { payload: visitId }: PayloadAction<string>) => {
      state.marks = state.marks.filter(mark => mark.visitId !== visitId);
    },
    endRollCall: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(clearOfficeData, () => initialState),
  selectors: {
    selectSafeMarks: state => state.marks,
  },
});

export const { markSafe, undoMark, endRollCall } = rollCallSlice.actions;
export const { selectSafeMarks } = rollCallSlice.selectors;
