import { sort } from 'd3-array';

type History<State> = {
  past: State[];
  present: State;
  future: State[];
  /** True during a slider drag or text entry, whose values all belong to one undo step. */
  isStepOpen: boolean;
};

export const MAX_UNDO_STEPS = 100;

function normalizeValue(_key: string, value: unknown): unknown {
  if (typeof value === 'number') return Math.round(value * 1e6);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(sort(Object.entries(value), ([key]) => key));
}

/** Compares JSON data, ignoring the order of keys and rounding errors. */
export function areStatesEqual<State>(first: State, second: State): boolean {
  return JSON.stringify(first, normalizeValue) === JSON.stringify(second, normalizeValue);
}

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [], isStepOpen: false };
}

/** Shows `state` and leaves the step open, so that the next state replaces it. */
export function previewState<State>(history: History<State>, state: State): History<State> {
  const past = history.isStepOpen ? history.past : [...history.past, history.present];
  return { ...history, past, present: state, isStepOpen: true };
}

/** Ends the open step, or adds a step. A step that changes nothing is not recorded. */
export function commitState<State>(history: History<State>, state: State): History<State> {
  const { past, future } = previewState(history, state);
  const previous = past[past.length - 1];
  return areStatesEqual(previous, state)
    ? { past: past.slice(0, -1), present: previous, future, isStepOpen: false }
    : { past: past.slice(-MAX_UNDO_STEPS), present: state, future: [], isStepOpen: false };
}

export function undoStep<State>(history: History<State>): History<State> {
  const closed = commitState(history, history.present);
  const { past, present, future } = closed;
  if (past.length === 0) return closed;
  return {
    ...closed,
    past: past.slice(0, -1),
    present: past[past.length - 1],
    future: [present, ...future],
  };
}

export function redoStep<State>(history: History<State>): History<State> {
  const closed = commitState(history, history.present);
  const { past, present, future } = closed;
  if (future.length === 0) return closed;
  return { ...closed, past: [...past, present], present: future[0], future: future.slice(1) };
}
