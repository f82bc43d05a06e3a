export type History<State> = {
  past: State[];
  present: State;
  future: State[];
  /** True during a slider drag or text entry, whose values all belong to one undo step. */
  isStepOpen: boolean;
};

export const MAX_UNDO_STEPS = 100;

const roundNumber = (_key: string, value: unknown) =>
  typeof value === 'number' ? Math.round(value * 1e6) : value;

/** Ignores rounding errors. States are JSON data whose keys keep their order. */
export function areStatesEqual<State>(first: State, second: State): boolean {
  return JSON.stringify(first, roundNumber) === JSON.stringify(second, roundNumber);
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
