/** Long work awaits this between its steps, so that the screen can draw. `done` is from 0 to 1. */
export type OnProgress = (done: number) => Promise<void>;
