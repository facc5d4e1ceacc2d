/** Runs the coordinators that keep working on every screen. */
export function BackgroundTasks(): null {
  return null;
}
