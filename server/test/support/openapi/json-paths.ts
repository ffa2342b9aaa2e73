/** Lists the path and the value of every primitive in `node`. */
export function listLeaves(node, path = []) {
  if (node === null || typeof node !== 'object') return [{ path, value: node }];
  if (Buffer.isBuffer(node)) return [];
  return Object.entries(node).flatMap(([key, child]) => listLeaves(child, [...path, key]));
}

/** Returns a copy of `node` that has `value` at `path`. */
export function replaceAtPath(node, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const child = replaceAtPath(node?.[key], remainingPath, value);
  return Array.isArray(node) ? Object.assign([...node], { [key]: child }) : { ...node, [key]: child };
}
