export function groupDigits(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function yenText(yen: number): string {
  return `¥${groupDigits(yen)}`;
}

/** "1 entry", "2 entries" */
export function counted(count: number, one: string, many: string = `${one}s`): string {
  return `${groupDigits(count)} ${count === 1 ? one : many}`;
}
