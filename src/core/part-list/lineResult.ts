export function createSuccess<Value>(value: Value) {
  return { success: true, value } as const;
}

export function createFailure(message: string) {
  return { success: false, message } as const;
}

/** Quotes the cell's `text`, unless `reason` already does. */
export function createCellFailure(label: string, text: string, reason: string) {
  const subject = reason.includes(text) ? label : `${label} “${text}”`;
  return createFailure(`${subject}: ${reason}`);
}
