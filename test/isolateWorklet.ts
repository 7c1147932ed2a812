/** Rebuilds a worklet from its serialized code and closure alone, as a worklet runtime does. */
export function isolateWorklet(worklet) {
  if (!worklet?.__initData) return worklet;
  const closure = Object.fromEntries(
    Object.entries(worklet.__closure).map(([name, value]) => [name, isolateWorklet(value)]),
  );
  const isolatedFunction = new Function(`return (${worklet.__initData.code})`)();
  return isolatedFunction.bind({ __closure: closure });
}
