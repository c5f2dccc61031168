/** Like `{ ...target, ...changes }`, but returns `target` itself when no field differs. */
export function mergeFields<T extends object>(target: T, changes: Partial<T>): T {
  const fieldNames = Object.keys(changes) as (keyof T)[];
  const isUnchanged = fieldNames.every((name) => target[name] === changes[name]);
  return isUnchanged ? target : { ...target, ...changes };
}
