/** Computes once for each input object, for as long as that object lives. */
export function rememberEach<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    if (!outputs.has(input)) outputs.set(input, compute(input));
    return outputs.get(input) as Output;
  };
}
